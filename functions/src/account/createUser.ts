import { buildNewUser, type User } from '@corsia/domain';

import type { Database } from '../core/database';
import { generateReadableCode } from '../core/signing';

const REFERRAL_CODE_LENGTH = 8;

async function generateUnusedReferralCode(database: Database): Promise<string> {
  const referralCode = generateReadableCode(REFERRAL_CODE_LENGTH);
  const holders = await database
    .getCollection('users')
    .where('referralCode', '==', referralCode)
    .limit(1)
    .get();
  return holders.empty ? referralCode : generateUnusedReferralCode(database);
}

/** Stores a new customer with a referral code of their own. Further `fields` replace the defaults. */
export async function createUser(
  database: Database,
  fields: Pick<User, 'id' | 'email' | 'language' | 'createdAt'> & Partial<User>,
): Promise<User> {
  const user = buildNewUser({
    referralCode: await generateUnusedReferralCode(database),
    ...fields,
  });
  await database.getReference('users', user.id).create(user);
  return user;
}
