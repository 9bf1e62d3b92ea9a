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

/** Each phone gets two projects: one for the tests tagged @clock, and one for the rest. */
export function createPlaywrightConfig(testDir, phonesByName) {
  return defineConfig({
    testDir,
    testMatch: '*.spec.ts',
    outputDir: `test-results/stack-${PORT_OFFSET}`,
    reporter: 'list',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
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
