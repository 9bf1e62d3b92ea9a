import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from './addresses';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function assertEmulatorsInstalled(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'firebase is not on PATH. Install the Firebase CLI, version 14.',
    );
  }
  if (!which.sync('java', { nothrow: true })) {
    throw new Error(
      'java is not on PATH. The Firestore emulator needs Java, version 17 or later.',
    );
  }
}

export function findChromiumPath(): string {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_NAMES;
  const chromiumPath = names
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!chromiumPath) {
    throw new Error(
      `${names.join(', ')}: not found. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return chromiumPath;
}

export async function assertPortsFree(
  portsByService: Record<string, number>,
): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    const server = createServer().listen(port, HOST);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(
        `Port ${port} (${service}) is in use. Stop the process that listens on it.`,
        { cause },
      );
    }
    await once(server.close(), 'close');
  }
}
