/** A customer who may rent: profile complete, identity and licence verified. */
export function buildUser(overrides = {}) {
  return {
    id: 'customer-1',
    email: 'giulia@example.com',
    phone: '+393330000000',
    firstName: 'Giulia',
    lastName: 'Rossi',
    language: 'en',
    identityStatus: 'verified',
    identityRejectReason: null,
    isLicencePending: false,
    licenceVerified: true,
    licenceNumber: 'MI1234567A',
    licenceExpiresAt: Date.UTC(2040, 0, 1),
    invoiceDetails: null,
    providerCustomerId: null,
    referralCode: 'G7K4MZ2P',
    referredBy: null,
    pointsBalance: 0,
    lifetimePoints: 0,
    tier: 'base',
    createdAt: Date.UTC(2026, 0, 1),
    ...overrides,
  };
}
