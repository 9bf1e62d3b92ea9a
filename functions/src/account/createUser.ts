import { buildNewUser, type User } from '@corsia/domain';

import type { Database } from '../core/database';
import { generateUnusedCode } from '../core/generateUnusedCode';

const REFERRAL_CODE_LENGTH = 8;

/** Stores a new customer with a referral code of their own. Further `fields` replace the defaults. */
export async function createUser(
  database: Database,
  fields: Pick<User, 'id' | 'email' | 'language' | 'createdAt'> & Partial<User>,
): Promise<User> {
  const user = buildNewUser({
    referralCode: await generateUnusedCode(
      database.getCollection('users'),
      'referralCode',
      REFERRAL_CODE_LENGTH,
    ),
    ...fields,
  });
  await database.getReference('users', user.id).create(user);
  return user;
}
