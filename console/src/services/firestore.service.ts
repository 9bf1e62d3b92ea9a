import {
  ApiError,
  type CollectionName,
  type Collections,
  createDocumentConverter,
} from '@corsia/domain';
import {
  collection,
  doc,
  type FirestoreError,
  limit,
  onSnapshot,
  orderBy,
  type OrderByDirection,
  query,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';

/** An instant is passed as a `Date`. */
export type Filter = [field: string, operator: WhereFilterOp, value: unknown];

/** A Firestore query as plain data, so that it is also its own cache key. */
export interface ListQuery<Name extends CollectionName> {
  collection: Name;
  filters?: Filter[];
  order?: [field: string, direction: OrderByDirection][];
}

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: ApiError) => void;
}

// Offline, Firestore reports its incomplete memory cache instead of an error, so such results are skipped.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function convertListenerError({ code, message }: FirestoreError): ApiError {
  return new ApiError(
    code === 'permission-denied' ? 'forbidden' : 'server_unreachable',
    message,
  );
}

export function subscribeToList<Name extends CollectionName>(
  { firestore }: FirebaseConnection,
  { collection: collectionName, filters = [], order = [] }: ListQuery<Name>,
  maxCount: number,
  { onData, onError }: Observer<Collections[Name][]>,
): () => void {
  const { fromFirestore } = createDocumentConverter<Collections[Name]>();
  return onSnapshot(
    query(
      collection(firestore, collectionName),
      ...filters.map(filter => where(...filter)),
      ...order.map(ordering => orderBy(...ordering)),
      limit(maxCount),
    ),
    LISTEN_OPTIONS,
    ({ docs, metadata }) => {
      if (!metadata.fromCache) {
        onData(docs.map(fromFirestore));
      }
    },
    error => onError(convertListenerError(error)),
  );
}

/** Reports `null` while the document does not exist. */
export function subscribeToDocument<Name extends CollectionName>(
  { firestore }: FirebaseConnection,
  collectionName: Name,
  id: string,
  { onData, onError }: Observer<Collections[Name] | null>,
): () => void {
  const { fromFirestore } = createDocumentConverter<Collections[Name]>();
  return onSnapshot(
    doc(firestore, collectionName, encodeURIComponent(id)),
    LISTEN_OPTIONS,
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        onData(snapshot.exists() ? fromFirestore(snapshot) : null);
      }
    },
    error => onError(convertListenerError(error)),
  );
}
