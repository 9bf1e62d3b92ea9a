import { join, resolve } from 'node:path';

import {
  createFakePaymentProvider,
  type FakePaymentProvider,
} from '../../test/fakes/paymentProvider';
import { devClock } from './devClock';
import { createFileRecordStore } from './fileRecordStore';

// The Functions emulator runs a process for each function, so the ledger is shared through files.
const LEDGER_DIRECTORY_VARIABLE = 'CORSIA_LEDGER_DIRECTORY';

/** Processes spawned afterwards share this ledger. */
export function setLedgerDirectory(directory: string): void {
  process.env[LEDGER_DIRECTORY_VARIABLE] = resolve(directory);
}

export function createDevPaymentProvider(): FakePaymentProvider {
  const directory = process.env[LEDGER_DIRECTORY_VARIABLE];
  if (!directory) {
    throw new Error(
      `${LEDGER_DIRECTORY_VARIABLE} is unset; call setLedgerDirectory first`,
    );
  }
  return createFakePaymentProvider({
    clock: devClock,
    store: {
      customers: createFileRecordStore(join(directory, 'customers')),
      intents: createFileRecordStore(join(directory, 'intents')),
    },
  });
}
