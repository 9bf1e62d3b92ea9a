import {
  convertCallableError,
  getCallableName,
  type ApiResponse,
  type OperationInput,
  type OperationName,
  type OperationResult,
} from '@corsia/domain';
import { initializeApp, type FirebaseApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import { TEST_PASSWORD } from '../seed/logins';
import { AUTH_ORIGIN, HOST, PORTS, PROJECT_ID, REGION } from './addresses';

export interface ApiClient {
  app: FirebaseApp;
  /** Rejects with an `ApiError`, as in the app. */
  callApi: <Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ) => Promise<OperationResult<Name>>;
}

/** A Firebase client of its own, signed in to the test account `email`. Works in Node and in a browser. */
export async function createApiClient(email: string): Promise<ApiClient> {
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: PROJECT_ID },
    crypto.randomUUID(),
  );
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, AUTH_ORIGIN, { disableWarnings: true });
  const functions = getFunctions(app, REGION);
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
  await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);

  async function callApi<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ): Promise<OperationResult<Name>> {
    const callable = httpsCallable<unknown, ApiResponse<OperationResult<Name>>>(
      functions,
      getCallableName(operation),
    );
    try {
      return (await callable({ operation, input })).data.result;
    } catch (error) {
      throw convertCallableError(error);
    }
  }

  return { app, callApi };
}
