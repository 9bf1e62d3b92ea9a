import { operations } from '@corsia/domain';

import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();

const AGENT_OPERATIONS = Object.keys(operations).filter(
  name => operations[name].access === 'agent',
);
const CUSTOMER_TOKEN = { uid: 'customer-1', email_verified: true };

async function listErrorCodes(token, access) {
  const outcomes = await Promise.allSettled(
    AGENT_OPERATIONS.map(operation =>
      backend.callWithToken(token, operation, {}, { access }),
    ),
  );
  return new Set(
    outcomes.map(
      outcome => outcome.reason?.details.field ?? outcome.reason?.code,
    ),
  );
}

beforeEach(() => backend.saveCustomer({ id: CUSTOMER_TOKEN.uid }));

test.each([
  ['a guest', undefined],
  ['a customer', CUSTOMER_TOKEN],
  [
    'a former agent whose token still has the role',
    { ...CUSTOMER_TOKEN, role: 'agent' },
  ],
])('every agentApi operation refuses %s', async (_caller, token) => {
  expect(await listErrorCodes(token, 'agent')).toEqual(new Set(['forbidden']));
});

test.each(['public', 'customer'])(
  '%sApi does not know any agent operation',
  async access => {
    expect(await listErrorCodes(CUSTOMER_TOKEN, access)).toEqual(
      new Set(['operation']),
    );
  },
);
