import type { CollectionName } from '@corsia/domain';

import type { Database } from './database';

export type DocumentKey = [name: CollectionName, id: string];

/**
 * Reads `keys` in one round trip, and returns a database whose `readDocument` answers from that
 * read. Use it for one attempt of one request, because it never sees a later write to `keys`.
 */
export async function prefetchDocuments(
  database: Database,
  keys: DocumentKey[],
): Promise<Database> {
  const snapshots = await database.firestore.getAll(
    ...keys.map(([name, id]) => database.getReference(name, id)),
  );
  return {
    ...database,
    readDocument: (name, id) => {
      const prefetched = snapshots.find(
        ({ ref }) => ref.path === `${name}/${id}`,
      );
      // `getAll` applies the converter of each reference, but its type allows only one model.
      return prefetched
        ? Promise.resolve(prefetched as never)
        : database.readDocument(name, id);
    },
  };
}
