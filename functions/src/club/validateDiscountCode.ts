import type { OperationResult, ParsedInput } from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { readDiscountCode } from './discountCodes';

export async function validateDiscountCode(
  { database, user }: CustomerContext,
  input: ParsedInput<'validateDiscountCode'>,
): Promise<OperationResult<'validateDiscountCode'>> {
  const { kind, code, valueCents } = await database.firestore.runTransaction(
    transaction => readDiscountCode(database, transaction, user, input.code),
    { readOnly: true },
  );
  return { kind, code, valueCents };
}
