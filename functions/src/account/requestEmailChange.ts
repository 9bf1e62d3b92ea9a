import { ApiError, type CodeDispatch, type ParsedInput } from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { sendEmailCode } from './emailCodes';

/** Whether the address has an account is revealed only to whoever then enters its code. */
export async function requestEmailChange(
  context: CustomerContext,
  { email }: ParsedInput<'requestEmailChange'>,
): Promise<CodeDispatch> {
  const { user } = context;
  if (email === user.email) {
    throw new ApiError('email_unchanged', 'email equals the current address', {
      field: 'email',
    });
  }
  return sendEmailCode(
    context,
    { purpose: 'email_change', email, userId: user.id },
    user.language,
  );
}
