import { DAY_MS, systemClock, type User } from '@corsia/domain';
import { getAuth } from 'firebase-admin/auth';
import { grantAgentRole } from '../../functions/src/account/agentRole';
import { createUser } from '../../functions/src/account/createUser';
import type { Database } from '../../functions/src/core/database';
import { TEST_PASSWORD } from './logins';

type Login = Pick<User, 'id' | 'email'>;

export const VERIFIED_IDENTITY = {
  identityStatus: 'verified',
  licenceVerified: true,
  licenceNumber: 'MI1234567A',
  licenceExpiresAt: Date.now() + 5 * 365 * DAY_MS,
} satisfies Partial<User>;

async function createLogin({ id, email }: Login): Promise<void> {
  await getAuth().createUser({
    uid: id,
    email,
    emailVerified: true,
    password: TEST_PASSWORD,
  });
}

/** Without further `fields`, the customer has a complete profile and an unverified identity. */
export async function seedCustomer(
  database: Database,
  fields: Pick<User, 'id' | 'email' | 'firstName' | 'lastName'> & Partial<User>,
): Promise<User> {
  await createLogin(fields);
  return createUser(database, {
    phone: '+393330000000',
    language: 'en',
    createdAt: Date.now(),
    ...fields,
  });
}

export async function seedAgent(
  database: Database,
  login: Login,
): Promise<void> {
  await createLogin(login);
  await grantAgentRole(
    { auth: getAuth(), clock: systemClock, database },
    login.email,
  );
}
