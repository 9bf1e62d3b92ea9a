import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { initializeDevClock } from '../fakes/devClock';
import { setLedgerDirectory } from '../fakes/devPaymentProvider';
import { createSmtpInbox } from '../fakes/smtpInbox';
import { seedEmulators } from '../seed/seedEmulators';
import { HOST, PORTS } from './addresses';
import { SCHEDULED_JOBS_URL } from './controlClient';
import { createControlServer } from './controlServer';
import { STACK_DIRECTORY, startEmulators, writeTestProject } from './emulators';
import { createFunctionsBuildOptions } from './functionsBuild';
import { assertPortsFree } from './prerequisites';
import { waitForHttpOk } from './processes';

export const DEV_FUNCTIONS_DIRECTORY = 'dev/functions';

/** High enough that tests never sell out each other's vehicle. */
const TEST_UNIT_COUNT = 500;

/** Starts the clock, the SMTP inbox, the control server and all three emulators. Call `setLedgerDirectory` first. */
export async function startBackend(
  configPath: string,
  emulatorArgs: string[] = [],
): Promise<void> {
  await assertPortsFree({
    'SMTP inbox': PORTS.smtp,
    'control server': PORTS.control,
  });
  mkdirSync(STACK_DIRECTORY, { recursive: true });
  initializeDevClock(STACK_DIRECTORY);

  const inbox = createSmtpInbox();
  inbox.server.listen(PORTS.smtp, HOST);
  createControlServer(inbox).listen(PORTS.control, HOST);

  await startEmulators(
    configPath,
    ['auth', 'firestore', 'functions'],
    emulatorArgs,
  );
  // The CLI keeps running when the Functions fail to load, so only a call proves that they did.
  await waitForHttpOk(SCHEDULED_JOBS_URL);
}

/** A backend with no data and its own Functions build. Its scheduled jobs run only on request. */
export async function startEmptyBackend(
  sourceDirectory: string,
): Promise<void> {
  await build(
    createFunctionsBuildOptions(
      sourceDirectory,
      join(STACK_DIRECTORY, DEV_FUNCTIONS_DIRECTORY),
    ),
  );
  const ledgerDirectory = join(STACK_DIRECTORY, 'ledger');
  rmSync(ledgerDirectory, { recursive: true, force: true });
  setLedgerDirectory(ledgerDirectory);
  await startBackend(writeTestProject());
}

export async function startTestBackend(
  sourceDirectory = DEV_FUNCTIONS_DIRECTORY,
): Promise<void> {
  await startEmptyBackend(sourceDirectory);
  await seedEmulators(TEST_UNIT_COUNT);
}
