export interface PaymentProvider {
  /** Removes the customer and their saved cards. Succeeds when the customer is already gone. */
  deleteCustomer: (providerCustomerId: string) => Promise<void>;
}
