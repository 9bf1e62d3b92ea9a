import type { PaymentProvider } from '../../functions/src/providers/paymentProvider';

export function createFakePaymentProvider(): PaymentProvider {
  return { deleteCustomer: () => Promise.resolve() };
}
