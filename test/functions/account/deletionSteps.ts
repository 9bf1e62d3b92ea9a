export const USER_ID = 'customer-1';

export function deleteAccount(backend) {
  return backend.callAsCustomer(USER_ID, 'deleteAccount', {});
}

/** Scans the collections that exist in Firestore, so that it needs no list of them. */
export async function listDocumentsMentioning(backend, pattern) {
  const collections =
    await backend.context.database.firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .filter(document =>
      pattern.test(JSON.stringify([document.id, document.data()])),
    )
    .map(document => document.ref.path)
    .sort();
}

export function listCustomerDocuments(backend) {
  return listDocumentsMentioning(backend, /customer-1|giulia|Rossi/i);
}

export function saveFile(backend, id, purpose = 'chat_photo') {
  return backend.saveDocument('files', { id, userId: USER_ID, purpose });
}
