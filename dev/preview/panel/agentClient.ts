import {
  createDocumentConverter,
  type CollectionName,
  type Collections,
} from '@corsia/domain';
import {
  collection,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
  query,
  type QueryConstraint,
} from 'firebase/firestore';
import { TEST_LOGINS } from '../../seed/logins';
import { HOST, PORTS } from '../../stack/addresses';
import { createApiClient, type ApiClient } from '../../stack/apiClient';

const agentClient = createApiClient(TEST_LOGINS.agent.email).then(client => {
  connectFirestoreEmulator(getFirestore(client.app), HOST, PORTS.firestore);
  return client;
});

export const callAsAgent: ApiClient['callApi'] = async (operation, input) =>
  (await agentClient).callApi(operation, input);

export async function listAsAgent<Name extends CollectionName>(
  collectionName: Name,
  ...constraints: QueryConstraint[]
): Promise<Collections[Name][]> {
  const documents = collection(
    getFirestore((await agentClient).app),
    collectionName,
  ).withConverter<Collections[Name]>(
    createDocumentConverter<Collections[Name]>(),
  );
  const snapshot = await getDocs(query(documents, ...constraints));
  return snapshot.docs.map(document => document.data());
}
