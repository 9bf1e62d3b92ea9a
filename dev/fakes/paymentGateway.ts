import { FUNCTIONS_REGION } from '@corsia/domain';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import * as z from 'zod';

import {
  TEST_CARDS,
  type TestCardName,
} from '../../test/fakes/payments/testCards';
import { createDevPaymentProvider } from './devPaymentProvider';

const formSchema = z.object({
  intentId: z.string(),
  action: z.enum(['pay', 'pay_and_save', 'approve', 'decline']),
  cardName: z
    .enum(Object.keys(TEST_CARDS) as TestCardName[])
    .default('succeeds'),
});

/** Receives the fake provider's form, and redirects to the payment page with the same query. */
export function createPaymentGatewayFunction(): HttpsFunction {
  return onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
    const { intentId, action, cardName } = formSchema.parse(request.body);
    const bank = createDevPaymentProvider();

    if (action === 'approve' || action === 'decline') {
      await bank.completePayment(
        intentId,
        action === 'decline' ? 'authentication_failed' : null,
      );
    } else {
      await bank.payWithNewCard(intentId, cardName, {
        shouldSaveCard: action === 'pay_and_save',
      });
    }

    const query = request.url.slice(request.url.indexOf('?'));
    response.redirect(303, `paymentPage${query}`);
  });
}
