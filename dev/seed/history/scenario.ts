import { setTimeout } from 'node:timers/promises';
import { type ChatCard, type ChatMessage, SECOND_MS } from '@corsia/domain';
import {
  type Database,
  encodeChanges,
  listDocuments,
} from '../../../functions/src/core/database';
import type { ApiClient } from '../../stack/apiClient';
import { updateClockOffsetMs } from '../../stack/controlClient';

const TRIGGER_TIMEOUT_MS = 45 * SECOND_MS;
const QUERY_RETRY_DELAY_MS = 100;

/** The two parties of a customer's history, each calling the emulated Functions. */
export interface Scenario {
  database: Database;
  agent: ApiClient;
  customer: ApiClient;
  userId: string;
  savedCardId: string;
}

export async function setServerTime(epochMs: number): Promise<void> {
  await updateClockOffsetMs(epochMs - Date.now());
}

/** Polls `findValue` until a Firestore trigger has written what it looks for. */
export async function waitForValue<Value>(
  description: string,
  findValue: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadlineMs = Date.now() + TRIGGER_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await findValue();
    if (value !== undefined) {
      return value;
    }
    await setTimeout(QUERY_RETRY_DELAY_MS);
  }
  throw new Error(
    `${description} was not written within ${TRIGGER_TIMEOUT_MS} ms`,
  );
}

/**
 * Waits for a booking's chat card and dates it `sentAt`. A message takes Firestore's time, which the
 * development clock cannot move.
 */
export async function backdateCard(
  { database }: Scenario,
  bookingId: string,
  kind: ChatCard['kind'],
  sentAt: number,
): Promise<void> {
  const messages = database.getCollection('messages');
  const cardQuery = messages
    .where('card.bookingId', '==', bookingId)
    .where('card.kind', '==', kind);
  const { id } = await waitForValue(
    `the ${kind} card of booking ${bookingId}`,
    async () =>
      (await listDocuments(cardQuery)).find(({ state }) => state !== 'queued'),
  );
  await messages.doc(id).update(encodeChanges<ChatMessage>({ sentAt }));
}
