/** The password of every account below. They exist only in the emulators. */
export const TEST_PASSWORD = 'corsia-preview';

export const TEST_LOGINS = {
  verifiedCustomer: {
    id: 'giulia-rossi',
    email: 'giulia.rossi@example.com',
    firstName: 'Giulia',
    lastName: 'Rossi',
  },
  newCustomer: {
    id: 'marco-bianchi',
    email: 'marco.bianchi@example.com',
    firstName: 'Marco',
    lastName: 'Bianchi',
  },
  agent: {
    id: 'operations-agent',
    email: 'agent@example.com',
  },
};

export const LOGIN_DESCRIPTIONS = {
  [TEST_LOGINS.verifiedCustomer.id]:
    'Verified customer with trips, points and a saved card',
  [TEST_LOGINS.newCustomer.id]: 'New customer, not yet verified',
  [TEST_LOGINS.agent.id]: 'Operations agent, for the console',
};
