import type { CollectionName, Collections } from '@corsia/domain';

import { subscribeToDocument } from '../services/firestore.service';
import { useConnection } from './useConnection';
import { type LiveQuery, useLiveQuery } from './useLiveQuery';

export function useLiveDocument<Name extends CollectionName>(
  collectionName: Name,
  id: string,
): LiveQuery<Collections[Name] | null> {
  const connection = useConnection();
  return useLiveQuery<Collections[Name] | null>(
    ['document', collectionName, id],
    observer => subscribeToDocument(connection, collectionName, id, observer),
  );
}
