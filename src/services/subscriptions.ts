import {
  type CollectionName,
  type Collections,
  createDocumentConverter,
} from '@corsia/domain';
import {
  collection,
  doc,
  type Firestore,
  onSnapshot,
  query,
  type QueryConstraint,
} from 'firebase/firestore';

export interface Observer<Data> {
  /** Receives only data that the server has confirmed. */
  onData: (data: Data) => void;
  /** The listener is disconnected from the server, and calls `onData` again on reconnection. */
  onDisconnect: () => void;
  /** The listener has stopped. */
  onError: (error: Error) => void;
}

/** Starts a listener, and returns the function that stops it. */
export type Subscription<Data> = (observer: Observer<Data>) => () => void;

// Offline, Firestore raises no error: it reports what its memory holds, often nothing, with `fromCache` set.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function subscribeToQuery<Name extends CollectionName>(
  firestore: Firestore,
  collectionName: Name,
  ...constraints: QueryConstraint[]
): Subscription<Collections[Name][]> {
  const { fromFirestore } = createDocumentConverter<Collections[Name]>();

  return ({ onData, onDisconnect, onError }) =>
    onSnapshot(
      query(collection(firestore, collectionName), ...constraints),
      LISTEN_OPTIONS,
      snapshot => {
        if (snapshot.metadata.fromCache) {
          onDisconnect();
        } else {
          onData(snapshot.docs.map(fromFirestore));
        }
      },
      onError,
    );
}

/** Reports `null` while the document does not exist. */
export function subscribeToDocument<Name extends CollectionName>(
  firestore: Firestore,
  collectionName: Name,
  id: string,
): Subscription<Collections[Name] | null> {
  const { fromFirestore } = createDocumentConverter<Collections[Name]>();

  return ({ onData, onDisconnect, onError }) =>
    onSnapshot(
      doc(firestore, collectionName, id),
      LISTEN_OPTIONS,
      snapshot => {
        if (snapshot.metadata.fromCache) {
          onDisconnect();
        } else {
          onData(snapshot.exists() ? fromFirestore(snapshot) : null);
        }
      },
      onError,
    );
}
