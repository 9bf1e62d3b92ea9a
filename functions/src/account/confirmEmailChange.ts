import {
  ApiError,
  type OperationResult,
  type ParsedInput,
} from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { logMailFailure } from '../notifications/logMailFailure';
import { composeEmailChangedNotice } from './accountEmails';
import { consumeEmailCode } from './emailCodes';
import { claimEmailAddress } from './logins';

export async function confirmEmailChange(
  context: CustomerContext,
  { email, code }: ParsedInput<'confirmEmailChange'>,
): Promise<OperationResult<'confirmEmailChange'>> {
  const { auth, database, mailer, settings, user } = context;
  await consumeEmailCode(
    context,
    { purpose: 'email_change', email, userId: user.id },
    code,
  );

  const holder = await claimEmailAddress(context, email);
  if (holder && holder.uid !== user.id) {
    throw new ApiError('email_in_use', 'email belongs to another account', {
      field: 'email',
    });
  }
  await auth.updateUser(user.id, { email, emailVerified: true });
  await database.getReference('users', user.id).update({ email });

  await mailer
    .sendEmail(composeEmailChangedNotice(settings.seller, user, email))
    .catch((error: unknown) => {
      logMailFailure(error, { purpose: 'email_changed', userId: user.id });
    });
  return { customToken: await auth.createCustomToken(user.id) };
}
