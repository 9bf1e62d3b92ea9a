import { randomUUID } from 'node:crypto';

import {
  ApiError,
  MAX_SAVED_CARD_COUNT,
  MINUTE_MS,
  type OperationResult,
  type ParsedInput,
} from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { consumeHourlyLimit, type HourlyLimit } from '../core/rateLimit';
import { ensureProviderCustomer } from './ensureProviderCustomer';
import { listSavedCards } from './listSavedCards';
import { createPaymentPageUrl } from './paymentSession';

const SETUP_LIFETIME_MS = 30 * MINUTE_MS;

/** A free verification could otherwise be used to try out stolen card numbers. */
const SETUP_LIMIT: HourlyLimit = {
  name: 'card-setup',
  maxRequestCount: 10,
  errorCode: 'too_many_card_setups',
};

export async function startCardSetup(
  context: CustomerContext,
  { language }: ParsedInput<'startCardSetup'>,
): Promise<OperationResult<'startCardSetup'>> {
  const { database, paymentProvider, settings, user } = context;
  const cards = await listSavedCards(database, user.id);
  if (cards.length >= MAX_SAVED_CARD_COUNT) {
    throw new ApiError(
      'too_many_saved_cards',
      `a customer can save ${MAX_SAVED_CARD_COUNT} cards, and has ${cards.length}`,
      { limit: MAX_SAVED_CARD_COUNT },
    );
  }
  await consumeHourlyLimit(context, SETUP_LIMIT, user.id);

  const intent = await paymentProvider.createIntent({
    reference: `card-setup-${randomUUID()}`,
    userId: user.id,
    bookingId: null,
    providerCustomerId: await ensureProviderCustomer(context, user),
    purpose: 'card_setup',
    amountCents: 0,
    method: 'card',
    description: 'Corsia',
    expiresInMs: SETUP_LIFETIME_MS,
    rentalPeriod: null,
  });
  return {
    paymentPageUrl: createPaymentPageUrl(settings, {
      intentId: intent.id,
      method: 'card',
      shouldSaveCard: true,
      language,
    }),
  };
}
