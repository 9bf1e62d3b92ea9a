import { cpSync, mkdirSync, openSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import firebaseConfig from '../../firebase.dev.json';
import {
  ALL_INTERFACES,
  AUTH_ORIGIN,
  FIRESTORE_ORIGIN,
  HOST,
  PORT_OFFSET,
  PROJECT_ID,
} from './addresses';
import { applyEmulatorEnvironment } from './environment';
import { assertEmulatorsInstalled, assertPortsFree } from './prerequisites';
import { startBackgroundProcess, waitForHttpOk } from './processes';

type EmulatorName = 'auth' | 'firestore' | 'functions';

/** Holds this stack's Firebase project directory and its log. */
export const STACK_DIRECTORY = `build/stack-${PORT_OFFSET}`;
export const EMULATOR_LOG_PATH = `${STACK_DIRECTORY}/emulators.log`;

const { ui, singleProjectMode, ...emulatorAddresses } =
  firebaseConfig.emulators;

export const EMULATOR_PORTS = Object.fromEntries(
  Object.entries(emulatorAddresses).map(([name, { port }]) => [
    name,
    port + PORT_OFFSET,
  ]),
);

/** Writes a copy of the development project with this stack's ports, and returns its config path. */
export function writeTestProject(): string {
  const { rules } = firebaseConfig.firestore;
  const functionsPackagePath = `${firebaseConfig.functions.source}/package.json`;
  for (const path of [rules, functionsPackagePath]) {
    cpSync(path, join(STACK_DIRECTORY, path));
  }

  const addresses = Object.fromEntries(
    Object.entries(EMULATOR_PORTS).map(([name, port]) => [
      name,
      { host: HOST, port },
    ]),
  );
  const websocketPort = emulatorAddresses.firestore.websocketPort + PORT_OFFSET;
  const emulators = {
    ...addresses,
    firestore: { ...addresses.firestore, websocketPort },
    ui,
    singleProjectMode,
  };

  const configPath = `${STACK_DIRECTORY}/firebase.json`;
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return configPath;
}

/** Writes a config whose emulators accept connections from the local network, and returns its path. */
export function writeLanConfig(): string {
  const emulators = structuredClone(firebaseConfig.emulators);
  for (const name of ['auth', 'firestore', 'functions'] as const) {
    emulators[name].host = ALL_INTERFACES;
  }

  // The CLI refuses sources outside the config's directory, so the file sits in the root.
  const configPath = 'firebase.lan.json';
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return configPath;
}

/** Resolves once Auth and Firestore respond. The Functions load a few seconds later. */
export async function startEmulators(
  configPath: string,
  names: EmulatorName[],
  extraArgs: string[] = [],
): Promise<void> {
  assertEmulatorsInstalled();
  await assertPortsFree(EMULATOR_PORTS);
  applyEmulatorEnvironment();

  // The CLI finds a project's running emulators through a file in TMPDIR, so each stack has its own.
  const temporaryDirectory = join(tmpdir(), `corsia-${PORT_OFFSET}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  mkdirSync(STACK_DIRECTORY, { recursive: true });

  console.log(`Starting the Firebase emulators (log: ${EMULATOR_LOG_PATH})`);
  startBackgroundProcess(
    'firebase',
    [
      'emulators:start',
      `--config=${configPath}`,
      `--project=${PROJECT_ID}`,
      `--only=${names.join()}`,
      ...extraArgs,
    ],
    {
      env: { ...process.env, TMPDIR: temporaryDirectory },
      stdout: openSync(EMULATOR_LOG_PATH, 'w'),
    },
  );
  await waitForHttpOk(FIRESTORE_ORIGIN);
  await waitForHttpOk(AUTH_ORIGIN);
}
