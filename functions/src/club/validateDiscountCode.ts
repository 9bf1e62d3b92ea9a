import type { OperationResult, ParsedInput } from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { readDiscountCode } from './discountCodes';

export async function validateDiscountCode(
  { database, user }: CustomerContext,
  input: ParsedInput<'validateDiscountCode'>,
): Promise<OperationResult<'validateDiscountCode'>> {
  const { kind, code, valueCents } = await readDiscountCode(
    database,
    user,
    input.code,
  );
  return { kind, code, valueCents };
}
