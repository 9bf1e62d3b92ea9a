import {
  createPlaywrightConfig,
  DARK_ITALIAN_PHONE,
  LIGHT_ENGLISH_PHONE,
} from './test/e2e/support/createPlaywrightConfig';

export default createPlaywrightConfig('test/screenshots', {
  light: { ...LIGHT_ENGLISH_PHONE, deviceScaleFactor: 2 },
  dark: { ...DARK_ITALIAN_PHONE, deviceScaleFactor: 2 },
});
