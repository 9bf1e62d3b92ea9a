import type { CodeDispatch, ParsedInput } from '@corsia/domain';

import type { PublicContext } from '../core/context';
import { sendEmailCode } from './emailCodes';

export function requestSignInCode(
  context: PublicContext,
  { email, language }: ParsedInput<'requestSignInCode'>,
): Promise<CodeDispatch> {
  return sendEmailCode(context, { purpose: 'sign_in', email }, language);
}
