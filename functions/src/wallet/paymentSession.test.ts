import { TEST_SETTINGS } from '../../../test/functions/support/testSettings';
import { createPaymentPageUrl } from './paymentSession';

test('puts the payment page on the configured origin', () => {
  const settings = {
    ...TEST_SETTINGS,
    paymentPageOrigin: 'https://pay.example.com',
  };

  const url = createPaymentPageUrl(settings, { intentId: 'intent-1' });

  expect(url.split('?')[0]).toBe('https://pay.example.com/paymentPage');
});
