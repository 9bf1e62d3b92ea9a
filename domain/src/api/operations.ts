import * as z from 'zod';

import { accountOperations } from '../account';
import { bookingOperations } from '../booking';
import { catalogueOperations } from '../catalogue';
import { chatOperations } from '../chat';
import { clubOperations } from '../club';
import { documentsOperations } from '../documents';
import { filesOperations } from '../files';
import { identityOperations } from '../identity';
import { rentalOperations } from '../rental';
import { subscriptionOperations } from '../subscription';
import { transferOperations } from '../transfer';
import { walletOperations } from '../wallet';
import { type Access, defineOperation, type ResultOf } from './defineOperation';

export const FUNCTIONS_REGION = 'europe-west1';

export const healthOperations = {
  /** Does nothing. Its reply shows that the server is up, and carries the server's time. */
  checkHealth: defineOperation('public', z.object({})).withResult<null>(),
};

/** The API contract that the app, the console and the server share. */
export const operations = {
  ...healthOperations,
  ...accountOperations,
  ...bookingOperations,
  ...catalogueOperations,
  ...chatOperations,
  ...clubOperations,
  ...documentsOperations,
  ...filesOperations,
  ...identityOperations,
  ...rentalOperations,
  ...subscriptionOperations,
  ...transferOperations,
  ...walletOperations,
};

type Operations = typeof operations;
export type OperationName = keyof Operations;

export type OperationNameWithAccess<OperationAccess extends Access> = {
  [Name in OperationName]: Operations[Name]['access'] extends OperationAccess
    ? Name
    : never;
}[OperationName];

/** What a client sends. */
export type OperationInput<Name extends OperationName> = z.input<
  Operations[Name]['inputSchema']
>;
/** What a handler receives, after validation and normalization. */
export type ParsedInput<Name extends OperationName> = z.output<
  Operations[Name]['inputSchema']
>;
export type OperationResult<Name extends OperationName> = ResultOf<
  Operations[Name]
>;

export interface ApiRequest<Name extends OperationName = OperationName> {
  operation: Name;
  input: OperationInput<Name>;
}

export interface ApiResponse<Result = unknown> {
  result: Result;
  serverTimeMs: number;
}

export function getCallableName(operationName: OperationName): `${Access}Api` {
  return `${operations[operationName].access}Api`;
}
