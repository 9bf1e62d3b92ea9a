import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const RETRY_DELAY_MS = 250;
const STARTUP_TIMEOUT_MS = 180_000;

const shutdownController = new AbortController();
const cleanupTasks: (() => unknown)[] = [];

/** Aborted by Ctrl-C, by a background process that exits, and at the end of the script. */
export const shutdownSignal = shutdownController.signal;

export function registerCleanup(cleanupTask: () => unknown): void {
  cleanupTasks.unshift(cleanupTask);
}

/** Runs a script's body, then its cleanup tasks. A failure is printed without a stack trace. */
export async function runScript(
  executeScript: () => Promise<void>,
): Promise<never> {
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () =>
      shutdownController.abort(new Error(`Stopped by ${signalName}.`)),
    );
  }

  try {
    await Promise.race([executeScript(), waitForShutdown()]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }

  shutdownController.abort();
  for (const cleanupTask of cleanupTasks) {
    await cleanupTask();
  }
  process.exit();
}

/** Rejects with the reason for the shutdown. */
export async function waitForShutdown(): Promise<void> {
  await once(shutdownSignal, 'abort');
  shutdownSignal.throwIfAborted();
}

/** Runs a command to completion, and rejects unless its exit code is 0. */
export async function runCommand(
  command: string,
  args: string[],
): Promise<void> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    signal: shutdownSignal,
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} failed with ${child.exitCode ?? child.signalCode}.`,
    );
  }
}

/** Starts a process that runs until the script ends. If it exits earlier, the script fails. */
export function startBackgroundProcess(
  command: string,
  args: string[],
  options: {
    cwd?: string;
    env?: NodeJS.ProcessEnv;
    stdout?: 'inherit' | 'ignore' | number;
  } = {},
): void {
  const { stdout = 'inherit', ...spawnOptions } = options;
  // Its own process group keeps the terminal's Ctrl-C from it, so it receives exactly one SIGINT:
  // a second one makes the Firebase CLI exit without exporting its data.
  const child = spawn(command, args, {
    ...spawnOptions,
    detached: true,
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exit = once(child, 'exit').then(() => {
    shutdownController.abort(
      new Error(
        `${command} exited with ${child.exitCode ?? child.signalCode}.`,
      ),
    );
  });

  registerCleanup(async () => {
    child.kill('SIGINT');
    await exit;
  });
}

export async function waitForHttpOk(url: string): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await setTimeout(RETRY_DELAY_MS);
  }
  throw new Error(
    `${url} did not respond with 200 within ${STARTUP_TIMEOUT_MS} ms.`,
  );
}
