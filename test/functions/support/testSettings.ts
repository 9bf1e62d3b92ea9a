export const TEST_SETTINGS = {
  functionsOrigin: 'http://127.0.0.1/functions',
  paymentPageOrigin: '',
  signingSecret: 'test-signing-secret',
  identityCallbackSecret: 'test-identity-callback-secret',
  seller: {
    companyName: 'Corsia S.r.l.',
    vatNumber: '12345678903',
    street: 'Via Esempio 1',
    postalCode: '20124',
    city: 'Milano',
    province: 'MI',
    email: 'assistenza@example.com',
    phone: '+390200000000',
  },
};
