import { basename } from 'node:path';
import { test as endToEndTest } from '../../e2e/support';

export * from '../../e2e/support';

const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 200;

/** JavaScript animations have no completion event, so this waits for two identical frames. */
async function captureStableFrame(page, path) {
  let previousFrame = Buffer.alloc(0);
  for (
    let captureIndex = 0;
    captureIndex < MAX_CAPTURE_COUNT;
    captureIndex += 1
  ) {
    const frame = await page.screenshot({ path, animations: 'disabled' });
    if (frame.equals(previousFrame)) {
      return;
    }
    previousFrame = frame;
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
  }
}

export const test = endToEndTest.extend({
  /** Writes build/screenshots/<spec>-<name>-<light|dark>.png, of the app unless another page is given. */
  captureScreen: ({ page, colorScheme }, provide, { file }) =>
    provide((name, targetPage = page) =>
      captureStableFrame(
        targetPage,
        `build/screenshots/${basename(file, '.spec.ts')}-${name}-${colorScheme}.png`,
      ),
    ),
});
