import type { z } from 'zod';

/** Who may call an operation. Each level has its own callable: `publicApi`, `customerApi`, `agentApi`. */
export type Access = 'public' | 'customer' | 'agent';

export interface Operation<
  OperationAccess extends Access = Access,
  InputSchema extends z.ZodType = z.ZodType,
  Result = unknown,
> {
  access: OperationAccess;
  inputSchema: InputSchema;
  /** Never set: the property only carries the result type. */
  result?: Result;
}

export function defineOperation<
  OperationAccess extends Access,
  InputSchema extends z.ZodType,
>(
  access: OperationAccess,
  inputSchema: InputSchema,
): {
  withResult: <Result>() => Operation<OperationAccess, InputSchema, Result>;
} {
  return { withResult: () => ({ access, inputSchema }) };
}

export type ResultOf<Definition> =
  Definition extends Operation<Access, z.ZodType, infer Result>
    ? Result
    : never;
