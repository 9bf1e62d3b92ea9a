import { DAY_MS } from '@corsia/domain';

import { NOW_MS } from '../factories/time';
import { PROVIDER_HARNESSES } from './support/paymentHarnesses';

describe.each(PROVIDER_HARNESSES)('%s', (_name, createHarness) => {
  let harness;
  let provider;

  beforeEach(async () => {
    harness = await createHarness();
    provider = harness.provider;
  });

  afterEach(() => harness.stop());

  describe('intents', () => {
    test('creates a pending intent that names its customer and booking', async () => {
      expect(await harness.createIntent()).toMatchObject({
        state: 'pending',
        amountCents: 14_400,
        userId: 'customer-1',
        bookingId: 'booking-1',
      });
    });

    test('finds no intent for an unused reference', async () => {
      await harness.createIntent();

      expect(await provider.findIntent('other-reference')).toBeNull();
    });

    test('rejects an unknown intent id', async () => {
      await expect(provider.getStatus('unknown')).rejects.toMatchObject({
        kind: 'rejected',
      });
    });

    test('authorizes a saved card for 7 days', async () => {
      expect(await harness.payIntent()).toMatchObject({
        state: 'authorized',
        card: { brand: 'visa', last4: '4242' },
        captureDeadlineAt: NOW_MS + 7 * DAY_MS,
      });
    });

    test('holds a deposit for 30 days', async () => {
      expect(
        (await harness.payIntent({ purpose: 'deposit' })).captureDeadlineAt,
      ).toBe(NOW_MS + 30 * DAY_MS);
    });

    test('reports a decline with its reason', async () => {
      expect(await harness.payIntent({ cardName: 'declined' })).toMatchObject({
        state: 'declined',
        declineReason: 'insufficient_funds',
      });
    });

    test('does not pay a declined intent again', async () => {
      const { id } = await harness.payIntent({ cardName: 'declined' });

      const intent = await provider.confirmIntent(id, {
        providerRef: await harness.saveCard(),
        initiator: 'customer',
      });

      expect(intent.state).toBe('declined');
    });

    test('declines a card that is no longer saved', async () => {
      const { id } = await harness.createIntent();

      const intent = await provider.confirmIntent(id, {
        providerRef: 'deleted-card',
        initiator: 'merchant',
      });

      expect(intent).toMatchObject({
        state: 'declined',
        declineReason: 'invalid_card',
      });
    });

    test('asks the customer for 3-D Secure', async () => {
      expect((await harness.payIntent({ cardName: 'challenged' })).state).toBe(
        'requires_action',
      );
    });

    test('skips 3-D Secure when the merchant starts the payment', async () => {
      expect(
        (
          await harness.payIntent({
            cardName: 'challenged',
            initiator: 'merchant',
          })
        ).state,
      ).toBe('authorized');
    });
  });

  describe('capture and cancellation', () => {
    test('captures part of an authorization', async () => {
      const { id } = await harness.payIntent();

      expect(await provider.capturePayment(id, 7_200)).toMatchObject({
        state: 'captured',
        capturedCents: 7_200,
      });
    });

    test('keeps the first capture when another amount follows', async () => {
      const { id } = await harness.payIntent();
      await provider.capturePayment(id, 7_200);

      expect((await provider.capturePayment(id, 14_400)).capturedCents).toBe(
        7_200,
      );
    });

    test.each([0, 14_401])(
      'rejects a capture of %i cents',
      async amountCents => {
        const { id } = await harness.payIntent();

        await expect(
          provider.capturePayment(id, amountCents),
        ).rejects.toMatchObject({ kind: 'rejected' });
      },
    );

    test('captures nothing from a cancelled intent', async () => {
      const { id } = await harness.payIntent();
      await provider.cancelIntent(id);

      expect(await provider.capturePayment(id, 14_400)).toMatchObject({
        state: 'cancelled',
        capturedCents: 0,
      });
    });

    test.each(['succeeds', 'declined', 'challenged'])(
      'cancels an intent paid with the card "%s"',
      async cardName => {
        const { id } = await harness.payIntent({ cardName });

        expect((await provider.cancelIntent(id)).state).toBe('cancelled');
      },
    );

    test('does not cancel a captured intent', async () => {
      const { id } = await harness.captureIntent();

      expect((await provider.cancelIntent(id)).state).toBe('captured');
    });
  });

  describe('refunds', () => {
    test('reports the state of a partial refund', async () => {
      const { id } = await harness.captureIntent();

      const refund = await provider.refundPayment(id, {
        reference: 'refund-1',
        amountCents: 4_400,
      });

      expect(await provider.getRefund(refund.id)).toMatchObject({
        state: 'completed',
        amountCents: 4_400,
      });
    });

    test('fails a refund of more than what remains', async () => {
      const { id } = await harness.captureIntent();
      await provider.refundPayment(id, {
        reference: 'refund-1',
        amountCents: 4_400,
      });

      expect(
        (
          await provider.refundPayment(id, {
            reference: 'refund-2',
            amountCents: 10_001,
          })
        ).state,
      ).toBe('failed');
    });

    test('fails a refund of an uncaptured intent', async () => {
      const { id } = await harness.payIntent();

      expect(
        (
          await provider.refundPayment(id, {
            reference: 'refund-1',
            amountCents: 100,
          })
        ).state,
      ).toBe('failed');
    });
  });

  describe('customers', () => {
    test('lists a saved card', async () => {
      const providerRef = await harness.saveCard();

      expect(await provider.listSavedCards(harness.customerId)).toEqual([
        {
          providerRef,
          brand: 'visa',
          last4: '4242',
          expMonth: 8,
          expYear: 2039,
        },
      ]);
    });

    test('deletes a saved card, also when asked twice', async () => {
      const providerRef = await harness.saveCard();

      await provider.deleteSavedCard(harness.customerId, providerRef);
      await provider.deleteSavedCard(harness.customerId, providerRef);

      expect(await provider.listSavedCards(harness.customerId)).toEqual([]);
    });

    test('deletes a customer that is already gone', async () => {
      await provider.deleteCustomer(harness.customerId);

      await expect(
        provider.deleteCustomer(harness.customerId),
      ).resolves.toBeUndefined();
    });
  });
});
