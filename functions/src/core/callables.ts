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
import * as z from 'zod';

import { runRecordedAction } from './agentActions';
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

interface OperationCall {
  name: string;
  input: unknown;
  runHandler: (callerContext: ServerContext) => Promise<unknown>;
}

function parseCall(
  access: Access,
  handlers: HandlerTable,
  data: unknown,
): OperationCall {
  const { operation: name, input: rawInput } = parseInput(requestSchema, data);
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
    runHandler: callerContext =>
      handler(callerContext as never, input as never),
  };
}

async function runOperation(
  access: Access,
  handlers: HandlerTable,
  context: ServerContext,
  request: CallableRequest,
): Promise<unknown> {
  const token = request.auth?.token;
  const clientAddress = getClientAddress(request);
  switch (access) {
    case 'public': {
      const userId = token?.email_verified ? token.uid : null;
      const publicContext = { ...context, clientAddress, userId };
      return parseCall(access, handlers, request.data).runHandler(
        publicContext,
      );
    }
    case 'customer': {
      const user = await authorizeCustomer(context.database, token);
      const customerContext = { ...context, clientAddress, user };
      return parseCall(access, handlers, request.data).runHandler(
        customerContext,
      );
    }
    case 'agent': {
      const agent = await authorizeAgent(context.database, token);
      const agentContext = { ...context, agent };
      const call = parseCall(access, handlers, request.data);
      return runRecordedAction(agentContext, call, () =>
        call.runHandler(agentContext),
      );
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
