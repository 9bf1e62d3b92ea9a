import {
  type ApiRequest,
  type ApiResponse,
  convertCallableError,
  getCallableName,
  type OperationInput,
  type OperationNameWithAccess,
  type OperationResult,
  SECOND_MS,
} from '@corsia/domain';
import { httpsCallable } from 'firebase/functions';

import type { FirebaseConnection } from './firebaseConnection';

/** Long enough for an action that makes several calls to the payment provider. */
const CALL_TIMEOUT_MS = 30 * SECOND_MS;

export type AgentOperationName = OperationNameWithAccess<'agent'>;

/** Rejects with an `ApiError`. */
export async function callOperation<
  Name extends AgentOperationName | 'checkHealth',
>(
  { functions }: FirebaseConnection,
  operation: Name,
  input: OperationInput<Name>,
): Promise<ApiResponse<OperationResult<Name>>> {
  const callApi = httpsCallable<
    ApiRequest<Name>,
    ApiResponse<OperationResult<Name>>
  >(functions, getCallableName(operation), { timeout: CALL_TIMEOUT_MS });
  try {
    return (await callApi({ operation, input })).data;
  } catch (error) {
    throw convertCallableError(error);
  }
}
