import {
  createPlaywrightConfig,
  LIGHT_ENGLISH_PHONE,
} from './test/e2e/support/createPlaywrightConfig';

export default createPlaywrightConfig('test/e2e', {
  light: LIGHT_ENGLISH_PHONE,
});
