import {
  type Access,
  ApiError,
  type ApiResponse,
  type ErrorCode,
  type Operation,
  operations,
  parseInput,
  type Refusal,
} from '@corsia/domain';
import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
} from 'firebase-functions/https';
import { z } from 'zod';

import { recordAgentAction } from './agentActions';
import { authorizeAgent, authorizeCustomer } from './authorization';
import type { ServerContext } from './context';

/** `Handlers` ties each handler to its context and input types, which a lookup by name cannot express. */
export type HandlerTable = Record<
  string,
  (context: never, input: never) => Promise<unknown>
>;

const requestSchema = z.object({
  operation: z.string().max(100),
  input: z.unknown(),
});
const operationTable = new Map<string, Operation>(Object.entries(operations));

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  forbidden: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  unauthenticated: 'unauthenticated',
};

function convertToHttpsError({ code, details, message }: ApiError): HttpsError {
  const refusal: Refusal = { code, details };
  return new HttpsError(
    STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition',
    message,
    refusal,
  );
}

/** Google's front end appends the caller's address, so earlier entries are the caller's own claims. */
function getClientAddress({ rawRequest }: CallableRequest): string {
  return (
    rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ??
    rawRequest.ip ??
    'unknown'
  );
}

async function runOperation(
  access: Access,
  handlers: HandlerTable,
  context: ServerContext,
  request: CallableRequest,
): Promise<unknown> {
  async function runHandler(
    callerContext: object,
  ): Promise<{ name: string; input: unknown; result: unknown }> {
    const { operation: name, input: rawInput } = parseInput(
      requestSchema,
      request.data,
    );
    const operation = operationTable.get(name);
    const handler = handlers[name];
    if (operation?.access !== access || !handler) {
      throw new ApiError(
        'invalid_input',
        `${access}Api has no operation "${name}"`,
        { field: 'operation' },
      );
    }
    const input = parseInput(operation.inputSchema, rawInput);
    return {
      name,
      input,
      result: await handler(callerContext as never, input as never),
    };
  }

  const token = request.auth?.token;
  switch (access) {
    case 'public': {
      const userId = token?.email_verified ? token.uid : null;
      return (
        await runHandler({
          ...context,
          clientAddress: getClientAddress(request),
          userId,
        })
      ).result;
    }
    case 'customer': {
      const user = await authorizeCustomer(context.database, token);
      return (
        await runHandler({
          ...context,
          clientAddress: getClientAddress(request),
          user,
        })
      ).result;
    }
    case 'agent': {
      const agentContext = {
        ...context,
        agent: await authorizeAgent(context.database, token),
      };
      const { name, input, result } = await runHandler(agentContext);
      await recordAgentAction(agentContext, name, input);
      return result;
    }
  }
}

/** Authorizes the caller, validates `{operation, input}` and runs the operation's handler. */
export async function handleApiRequest(
  access: Access,
  handlers: HandlerTable,
  context: ServerContext,
  request: CallableRequest,
): Promise<ApiResponse> {
  try {
    const result = await runOperation(access, handlers, context, request);
    return { result, serverTimeMs: context.clock.getNowMs() };
  } catch (error) {
    throw error instanceof ApiError ? convertToHttpsError(error) : error;
  }
}
