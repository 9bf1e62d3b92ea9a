import {
  ApiError,
  type Booking,
  isIdentityVerified,
  type PaymentChoice,
  type User,
} from '@corsia/domain';

import type { Database } from '../../core/database';
import { createCardSource, type PaymentSource } from '../state/payments';

export async function assertCanPayInPerson(
  database: Database,
  user: User,
  bookingType: Booking['type'],
): Promise<void> {
  if (bookingType === 'rental') {
    throw new ApiError(
      'pay_in_person_unavailable',
      'a rental cannot be paid in person',
    );
  }
  if (!isIdentityVerified(user)) {
    throw new ApiError(
      'identity_required',
      `identityStatus must be verified, but is ${user.identityStatus}`,
    );
  }
  const unpaidBookings = await database
    .getCollection('bookings')
    .where('userId', '==', user.id)
    .where('hasUnpaidFee', '==', true)
    .limit(1)
    .get();
  if (!unpaidBookings.empty) {
    throw new ApiError(
      'pay_in_person_blocked',
      `user ${user.id} has an unpaid fee`,
    );
  }
}

/** Checks that `user` may pay with `choice`. Resolves to `null` for payment in person. */
export async function readPaymentSource(
  database: Database,
  user: User,
  bookingType: Booking['type'],
  choice: PaymentChoice,
): Promise<PaymentSource | null> {
  switch (choice.kind) {
    case 'in_person':
      await assertCanPayInPerson(database, user, bookingType);
      return null;
    case 'saved_card': {
      const card = (
        await database.readDocument('savedCards', choice.savedCardId)
      ).data();
      if (card?.userId !== user.id) {
        throw new ApiError(
          'saved_card_missing',
          `savedCardId ${choice.savedCardId} does not exist`,
        );
      }
      return createCardSource(card);
    }
    case 'new_card':
      return {
        method: 'card',
        cardProviderRef: null,
        shouldSaveCard: choice.shouldSaveCard,
      };
    case 'apple_pay':
    case 'revolut_pay':
      return {
        method: choice.kind,
        cardProviderRef: null,
        shouldSaveCard: false,
      };
  }
}
