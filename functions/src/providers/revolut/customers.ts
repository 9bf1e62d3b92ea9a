import type { PaymentProvider } from '../paymentProvider';
import { ignoreNotFound, type SendRequest } from './client';
import { compareCreationTimes } from './convertOrder';
import {
  paymentMethodListSchema,
  resourceSchema,
  savedCardSchema,
} from './schemas';

type CustomerCalls = Pick<
  PaymentProvider,
  'createCustomer' | 'deleteCustomer' | 'listSavedCards' | 'deleteSavedCard'
>;

function getCustomerPath(providerCustomerId: string): string {
  return `/api/customers/${encodeURIComponent(providerCustomerId)}`;
}

export function createCustomerCalls(sendRequest: SendRequest): CustomerCalls {
  async function deleteResource(path: string): Promise<void> {
    await sendRequest({ method: 'DELETE', path }).catch(ignoreNotFound);
  }

  return {
    async createCustomer({ email, fullName }) {
      const response = await sendRequest({
        method: 'POST',
        path: '/api/customers',
        body: { email, ...(fullName && { full_name: fullName }) },
      });
      return resourceSchema.parse(response).id;
    },

    deleteCustomer: providerCustomerId =>
      deleteResource(getCustomerPath(providerCustomerId)),

    async listSavedCards(providerCustomerId) {
      const response = await sendRequest({
        method: 'GET',
        path: `${getCustomerPath(providerCustomerId)}/payment-methods`,
      });
      // The list can also hold Revolut Pay accounts and direct debits.
      return paymentMethodListSchema
        .parse(response)
        .payment_methods.flatMap(
          method => savedCardSchema.safeParse(method).data ?? [],
        )
        .toSorted(compareCreationTimes)
        .map(card => ({
          providerRef: card.id,
          brand: card.brand,
          last4: card.last_four,
          expMonth: card.expiry_month,
          expYear: card.expiry_year,
        }));
    },

    deleteSavedCard: (providerCustomerId, providerRef) =>
      deleteResource(
        `${getCustomerPath(providerCustomerId)}/payment-methods/${encodeURIComponent(providerRef)}`,
      ),
  };
}
