import { randomUUID } from 'node:crypto';
import type { Booking } from '@corsia/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { FAKE_DRIVER } from '../../fakes/fakeDriver';
import { type Scenario, waitForValue } from './scenario';

/** The customer asks about `booking`, and the agent's answer stays unread. */
export async function seedConversation(
  { agent, customer, database, userId }: Scenario,
  booking: Booking,
): Promise<void> {
  await customer.callApi('markRepliesRead', {});

  // The app writes a customer's message straight to Firestore, so no operation sends one.
  const reference = database.getCollection('messages').doc();
  await reference.create({
    id: reference.id,
    userId,
    author: 'user',
    body: 'Where do I meet the driver?',
    imageFileId: null,
    bookingId: booking.id,
    bookingReference: booking.reference,
    card: null,
    sentAt: FieldValue.serverTimestamp(),
    state: 'queued',
  });
  await waitForValue(`the sent state of message ${reference.id}`, async () => {
    const message = (await reference.get()).data();
    return message?.state === 'sent' ? message : undefined;
  });

  await agent.callApi('replyToCustomer', {
    requestId: randomUUID(),
    userId,
    body: `${FAKE_DRIVER.driverFirstName} will wait in the Arrivals hall of Terminal 1, holding a sign with your name. We follow your flight, so a delay costs you nothing.`,
  });
}
