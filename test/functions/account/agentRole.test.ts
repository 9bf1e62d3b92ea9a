import {
  grantAgentRole,
  revokeAgentRole,
} from '../../../functions/src/account/agentRole';
import { setUpTestBackend } from '../support/testBackend';
import { saveCustomerWithLogin } from './accountSteps';

const backend = setUpTestBackend();

const EMAIL = 'giulia@example.com';

test('granting creates a verified login with the claim', async () => {
  await grantAgentRole(backend.context, EMAIL);

  expect(await backend.context.auth.getUserByEmail(EMAIL)).toMatchObject({
    emailVerified: true,
    customClaims: { role: 'agent' },
  });
});

test('granting keeps the login of a customer', async () => {
  await saveCustomerWithLogin(backend);

  await grantAgentRole(backend.context, EMAIL);

  expect(await backend.readDocument('agents', 'customer-1')).toMatchObject({
    email: EMAIL,
  });
});

test('granting never promotes an unverified login', async () => {
  await backend.context.auth.createUser({
    uid: 'unverified',
    email: EMAIL,
    password: 'chosen-by-a-stranger',
  });

  expect((await grantAgentRole(backend.context, EMAIL)).id).not.toBe(
    'unverified',
  );
});

test('revoking refuses a token that still has the claim', async () => {
  const agent = await grantAgentRole(backend.context, EMAIL);

  await revokeAgentRole(backend.context, EMAIL);

  await expect(
    backend.callWithToken(
      { uid: agent.id, email_verified: true, role: 'agent' },
      'decideIdentityCheck',
      {},
    ),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('revoking names an address that is not an agent', async () => {
  await expect(revokeAgentRole(backend.context, EMAIL)).rejects.toThrow(
    'email giulia@example.com does not have the agent role',
  );
});
