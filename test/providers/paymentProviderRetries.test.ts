import { PROVIDER_HARNESSES } from './support/paymentHarnesses';

const UNAVAILABLE = { name: 'PaymentProviderError', kind: 'unavailable' };

describe.each(PROVIDER_HARNESSES)('%s', (_name, createHarness) => {
  let harness;
  let provider;

  beforeEach(async () => {
    harness = await createHarness();
    provider = harness.provider;
  });

  afterEach(() => harness.stop());

  test.each([
    ['before', null],
    ['after', expect.objectContaining({ state: 'pending' })],
  ])(
    'finds by reference whether a creation that failed %s taking effect exists',
    async (timing, expectedIntent) => {
      harness.injectFault({ method: 'createIntent', timing });
      await expect(harness.createIntent()).rejects.toMatchObject(UNAVAILABLE);

      expect(await provider.findIntent('booking-1_payment-1')).toEqual(
        expectedIntent,
      );
    },
  );

  describe.each(['before', 'after'])(
    'repeating a call that failed %s taking effect',
    timing => {
      async function callAgainAfterFault(method, ...parameters) {
        harness.injectFault({ method, timing });
        await expect(provider[method](...parameters)).rejects.toMatchObject(
          UNAVAILABLE,
        );
        return provider[method](...parameters);
      }

      test('authorizes', async () => {
        const { id } = await harness.createIntent();
        const charge = {
          providerRef: await harness.saveCard(),
          initiator: 'customer',
        };

        expect(
          (await callAgainAfterFault('confirmIntent', id, charge)).state,
        ).toBe('authorized');
      });

      test('captures once', async () => {
        const { id } = await harness.payIntent();

        expect(
          (await callAgainAfterFault('capturePayment', id, 7_200))
            .capturedCents,
        ).toBe(7_200);
      });

      test('cancels', async () => {
        const { id } = await harness.payIntent();

        expect((await callAgainAfterFault('cancelIntent', id)).state).toBe(
          'cancelled',
        );
      });

      test('refunds once, leaving the other half refundable', async () => {
        const { id } = await harness.captureIntent();

        await callAgainAfterFault('refundPayment', id, {
          reference: 'refund-1',
          amountCents: 7_200,
        });

        expect(
          (
            await provider.refundPayment(id, {
              reference: 'refund-2',
              amountCents: 7_200,
            })
          ).state,
        ).toBe('completed');
      });
    },
  );
});
