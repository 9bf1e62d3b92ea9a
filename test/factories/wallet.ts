export function buildSavedCard({ id = 'card-1', ...overrides } = {}) {
  return {
    id,
    userId: 'customer-1',
    brand: 'visa',
    last4: '4242',
    expMonth: 8,
    expYear: 2029,
    isDefault: true,
    providerRef: id,
    ...overrides,
  };
}
