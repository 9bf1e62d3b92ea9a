import { listDocuments } from '../../../functions/src/core/database';

export function listUserDocuments(database, collectionName, user) {
  return listDocuments(
    database.getCollection(collectionName).where('userId', '==', user.id),
  );
}
