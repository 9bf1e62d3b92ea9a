import { expect } from '@playwright/test';
import { CONSOLE_ORIGIN } from '../../../dev/stack/addresses';
import { updateClockOffsetMs } from '../../../dev/stack/controlClient';
import { expectAccessible } from './accessibility';
import { backendTest } from './backendFixtures';
import { collectConsoleErrors } from './consoleErrors';
import { createAppDriver } from './createAppDriver';
import { createClockDriver } from './createClockDriver';
import { createTranslator } from './createTranslator';
import { trackListenTargets } from './trackListenTargets';

const CONSOLE_VIEWPORT = { width: 1280, height: 800 };

async function checkFinalState(page, testInfo) {
  if (testInfo.status === 'passed' && page.url() !== 'about:blank') {
    await expectAccessible(page);
  }
}

export const test = backendTest.extend({
  context: async ({ context }, provide) => {
    const consoleErrors = collectConsoleErrors(context);
    const targetRemovers = [];
    context.on('page', page => targetRemovers.push(trackListenTargets(page)));
    await provide(context);

    // First, because the SDK can log an error for a removal that it did not request.
    expect.soft(consoleErrors, 'console errors').toEqual([]);
    await Promise.all(targetRemovers.map(removeTargets => removeTargets()));
  },

  page: async ({ page }, provide, testInfo) => {
    await provide(page);
    await checkFinalState(page, testInfo);
  },

  /** The operations console at its sign-in page, in a desktop window. */
  consolePage: async ({ context }, provide, testInfo) => {
    const consolePage = await context.newPage();
    await consolePage.setViewportSize(CONSOLE_VIEWPORT);
    await consolePage.goto(CONSOLE_ORIGIN);
    await provide(consolePage);
    await checkFinalState(consolePage, testInfo);
  },

  app: ({ page }, provide) => provide(createAppDriver(page)),

  clock: async ({ page }, provide, { tags }) => {
    expect(tags, 'a test that moves the clock needs the tag @clock').toContain(
      '@clock',
    );
    await provide(createClockDriver(page));
    await updateClockOffsetMs(0);
  },

  /** Translates the app's keys, such as `common:actions.retry`, into the phone's language. */
  t: async ({ language }, provide) => provide(await createTranslator(language)),
});
