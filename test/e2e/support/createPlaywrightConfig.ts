import { defineConfig } from '@playwright/test';
import { PORT_OFFSET, PREVIEW_ORIGIN } from '../../../dev/stack/addresses';
import { findChromiumPath } from '../../../dev/stack/prerequisites';

export const LIGHT_ENGLISH_PHONE = {
  colorScheme: 'light',
  locale: 'en-GB',
  viewport: { width: 390, height: 844 },
};
export const DARK_ITALIAN_PHONE = {
  colorScheme: 'dark',
  locale: 'it-IT',
  viewport: { width: 360, height: 780 },
};

const DISABLED_CHROMIUM_FEATURES = [
  // Each starts a renderer in every browser context, for a page that no test shows.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features, so these repeat Playwright's own.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

/** Each phone gets two projects: one for the tests tagged @clock, and one for the rest. */
export function createPlaywrightConfig(testDir, phonesByName) {
  return defineConfig({
    testDir,
    testMatch: '*.spec.ts',
    outputDir: `test-results/stack-${PORT_OFFSET}`,
    reporter: 'list',
    fullyParallel: true,
    forbidOnly: true,
    // A test often waits for a timer or a lock, so 2 workers leave 2 cores partly idle.
    workers: 3,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
      baseURL: PREVIEW_ORIGIN,
      // Not Europe/Rome, so that a time shown in the phone's zone fails the test.
      timezoneId: 'America/New_York',
      contextOptions: { reducedMotion: 'reduce' },
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromiumPath(),
        args: [
          '--disable-background-networking',
          `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
          // No test request leaves this computer.
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        ],
      },
    },
    projects: Object.entries(phonesByName).flatMap(([name, use]) => [
      { name: `parallel-${name}`, use, grepInvert: /@clock/ },
      { name: `clock-${name}`, use, grep: /@clock/ },
    ]),
  });
}
