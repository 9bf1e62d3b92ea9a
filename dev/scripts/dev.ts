import { existsSync, rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { context } from 'esbuild';
import { setLedgerDirectory } from '../fakes/devPaymentProvider';
import { seedCustomerHistory } from '../seed/history/seedCustomerHistory';
import { LOGIN_DESCRIPTIONS, TEST_LOGINS, TEST_PASSWORD } from '../seed/logins';
import { seedEmulators } from '../seed/seedEmulators';
import {
  ALL_INTERFACES,
  CONSOLE_ORIGIN,
  HOST,
  PORTS,
  PREVIEW_ORIGIN,
} from '../stack/addresses';
import { DEV_FUNCTIONS_DIRECTORY, startBackend } from '../stack/backend';
import { EMULATOR_LOG_PATH, writeLanConfig } from '../stack/emulators';
import { createFunctionsBuildOptions } from '../stack/functionsBuild';
import { assertPortsFree } from '../stack/prerequisites';
import {
  registerCleanup,
  runScript,
  startBackgroundProcess,
} from '../stack/processes';
import { runScheduler } from '../stack/scheduler';
import { startWebAppDevServers } from '../stack/webApps';

const DATA_DIRECTORY = '.firebase/dev';
const EXPORT_DIRECTORY = `${DATA_DIRECTORY}/emulators`;
/** An iPhone reaches Metro and the emulators only over the local network. */
const IS_LAN_ENABLED = process.env.CORSIA_LAN === '1';

async function watchFunctions(): Promise<void> {
  const buildContext = await context(
    createFunctionsBuildOptions(DEV_FUNCTIONS_DIRECTORY),
  );
  registerCleanup(() => buildContext.dispose());
  await buildContext.rebuild();
  await buildContext.watch();
}

function printSummary(): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    login => `  ${login.email.padEnd(30)}${LOGIN_DESCRIPTIONS[login.id] ?? ''}`,
  );
  console.log(`
Corsia is running. Ctrl-C stops it and saves its data.

  App preview   ${PREVIEW_ORIGIN}
  Console       ${CONSOLE_ORIGIN}
  Metro         port ${PORTS.metro}, for npm run ios and npm run android
  Server log    ${EMULATOR_LOG_PATH}

Test logins, with the password ${TEST_PASSWORD}

${loginLines.join('\n')}
`);
}

void runScript(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  await assertPortsFree({
    Metro: PORTS.metro,
    preview: PORTS.preview,
    console: PORTS.console,
  });
  if (values.reset) {
    rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  }

  await watchFunctions();
  setLedgerDirectory(`${DATA_DIRECTORY}/ledger`);
  const isFirstRun = !existsSync(EXPORT_DIRECTORY);
  const importArgs = isFirstRun ? [] : [`--import=${EXPORT_DIRECTORY}`];
  await startBackend(IS_LAN_ENABLED ? writeLanConfig() : 'firebase.dev.json', [
    ...importArgs,
    `--export-on-exit=${EXPORT_DIRECTORY}`,
  ]);
  await seedEmulators();
  if (isFirstRun) {
    console.log("Booking the sample customer's trips (first run only)");
    await seedCustomerHistory(TEST_LOGINS.verifiedCustomer);
  }

  startBackgroundProcess(
    'react-native',
    [
      'start',
      `--host=${IS_LAN_ENABLED ? ALL_INTERFACES : HOST}`,
      `--port=${PORTS.metro}`,
      '--no-interactive',
    ],
    { stdout: 'ignore' },
  );
  await startWebAppDevServers();
  printSummary();
  await runScheduler();
});
