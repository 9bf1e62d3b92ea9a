import {
  ApiError,
  type CollectionName,
  type Collections,
  createDocumentConverter,
  encodeInstants,
} from '@corsia/domain';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  FieldValue,
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  UpdateData,
} from 'firebase-admin/firestore';

export interface Database {
  firestore: Firestore;
  /** Reads, `set` and `create` convert instants. In `where`, pass an instant as `new Date(epochMs)`. */
  getCollection: <Name extends CollectionName>(
    name: Name,
  ) => CollectionReference<Collections[Name]>;
  getReference: <Name extends CollectionName>(
    name: Name,
    id: string,
  ) => DocumentReference<Collections[Name]>;
  /** A read that `prefetchDocuments` can answer. */
  readDocument: <Name extends CollectionName>(
    name: Name,
    id: string,
  ) => Promise<DocumentSnapshot<Collections[Name]>>;
  runTransaction: <Result>(
    update: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
}

export function createDatabase(firestore: Firestore): Database {
  function getCollection<Name extends CollectionName>(
    name: Name,
  ): CollectionReference<Collections[Name]> {
    return firestore
      .collection(name)
      .withConverter<Collections[Name]>(createDocumentConverter());
  }

  return {
    firestore,
    getCollection,
    getReference: (name, id) => getCollection(name).doc(id),
    readDocument: (name, id) => getCollection(name).doc(id).get(),
    runTransaction: update => firestore.runTransaction(update),
  };
}

export type Changes<Model> = {
  [Field in keyof Model]?: Model[Field] | FieldValue;
};

/** Firestore's `update` bypasses converters, so its argument goes through this function. */
export function encodeChanges<Model>(
  changes: Changes<Model>,
): UpdateData<DocumentData> {
  return encodeInstants(changes) as UpdateData<DocumentData>;
}

export function requireData<Model>(snapshot: DocumentSnapshot<Model>): Model {
  const model = snapshot.data();
  if (model === undefined) {
    throw new ApiError(
      'not_found',
      `document ${snapshot.ref.path} does not exist`,
    );
  }
  return model;
}

/** Another customer's document is reported as missing, so that its existence is not revealed. */
export function requireOwnedData<Model extends { userId: string | null }>(
  snapshot: DocumentSnapshot<Model>,
  userId: string,
): Model {
  const model = requireData(snapshot);
  if (model.userId !== userId) {
    throw new ApiError(
      'not_found',
      `document ${snapshot.ref.path} does not exist`,
    );
  }
  return model;
}

export async function listDocuments<Model>(
  query: Query<Model>,
  transaction?: Transaction,
): Promise<Model[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(document => document.data());
}

const JOB_PAGE_SIZE = 100;

/** Yields every match of `query`. The cursor moves past documents that still match, so they hide no later one. */
export async function* readPages<Model>(
  query: Query<Model>,
): AsyncGenerator<Model[]> {
  let pageQuery: Query<Model> | undefined = query;
  while (pageQuery) {
    const { docs }: QuerySnapshot<Model> = await pageQuery
      .limit(JOB_PAGE_SIZE)
      .get();
    yield docs.map(document => document.data());
    pageQuery =
      docs.length === JOB_PAGE_SIZE ? query.startAfter(docs.at(-1)) : undefined;
  }
}

const DELETION_PAGE_SIZE = 300;

export async function deleteDocuments<Model>(
  query: Query<Model>,
): Promise<void> {
  let deletedCount: number;
  do {
    const page = await query.select().limit(DELETION_PAGE_SIZE).get();
    const batch = query.firestore.batch();
    page.docs.forEach(document => batch.delete(document.ref));
    await batch.commit();
    deletedCount = page.size;
  } while (deletedCount === DELETION_PAGE_SIZE);
}
