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
import { httpsCallableFromURL } from 'firebase/functions';

import type { FirebaseConnection } from './firebaseConnection';
import type { ServerClock } from './serverClock';

const CALL_TIMEOUT_MS = 15 * SECOND_MS;

export type AppOperationName = OperationNameWithAccess<'public' | 'customer'>;

export interface ApiService {
  /** Rejects with an `ApiError`. */
  callOperation: <Name extends AppOperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ) => Promise<OperationResult<Name>>;
  /** The server stores paths, which are relative to the Functions origin. An absolute URL is unchanged. */
  resolveUrl: (pathOrUrl: string) => string;
}

export function createApiService(
  { functions, functionsOrigin }: FirebaseConnection,
  serverClock: ServerClock,
): ApiService {
  async function callOperation<Name extends AppOperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ): Promise<OperationResult<Name>> {
    const callApi = httpsCallableFromURL<
      ApiRequest<Name>,
      ApiResponse<OperationResult<Name>>
    >(functions, `${functionsOrigin}/${getCallableName(operation)}`, {
      timeout: CALL_TIMEOUT_MS,
    });
    try {
      const { data } = await callApi({ operation, input });
      serverClock.synchronize(data.serverTimeMs);
      return data.result;
    } catch (error) {
      throw convertCallableError(error);
    }
  }

  return {
    callOperation,
    resolveUrl: pathOrUrl =>
      pathOrUrl.startsWith('/') ? `${functionsOrigin}${pathOrUrl}` : pathOrUrl,
  };
}
