import type { OperationResult, ParsedInput } from '@corsia/domain';

import type { PublicContext } from '../core/context';
import { createUser } from './createUser';
import { consumeEmailCode } from './emailCodes';
import { findOrCreateLogin } from './logins';

export async function verifySignInCode(
  context: PublicContext,
  { email, code, language }: ParsedInput<'verifySignInCode'>,
): Promise<OperationResult<'verifySignInCode'>> {
  const { auth, clock, database } = context;
  await consumeEmailCode(context, { purpose: 'sign_in', email }, code);

  const { uid } = await findOrCreateLogin(context, email);
  const userSnapshot = await database.getReference('users', uid).get();
  if (!userSnapshot.exists) {
    await createUser(database, {
      id: uid,
      email,
      language,
      createdAt: clock.getNowMs(),
    });
  } else if (userSnapshot.data()?.email !== email) {
    // Completes an email change that was interrupted after it had updated the login.
    await userSnapshot.ref.update({ email });
  }
  return { customToken: await auth.createCustomToken(uid) };
}
