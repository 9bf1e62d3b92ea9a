import type { BrowserContext } from '@playwright/test';

const EXPECTED_ERRORS = [
  // Chromium logs every refusal from the server, such as a wrong code.
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  // The Firestore SDK logs that it is offline.
  /Could not reach Cloud Firestore backend/,
  // After a failed request, the SDK probes the internet with this image, which the test browser cannot resolve.
  /google\.com\/images\/cleardot\.gif/,
];

/** Returns a list that receives each console error and uncaught exception of the context's pages. */
export function collectConsoleErrors(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', webError =>
    errors.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', message => {
    const description = `${message.text()} (${message.location().url})`;
    if (
      message.type() === 'error' &&
      !EXPECTED_ERRORS.some(pattern => pattern.test(description))
    ) {
      errors.push(description);
    }
  });
  return errors;
}
