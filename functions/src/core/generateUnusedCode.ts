import type { CollectionReference } from 'firebase-admin/firestore';

import { generateReadableCode } from './signing';

/**
 * A readable code that no document of `collection` has in `field`. It takes no lock, because two
 * simultaneous requests are unlikely to draw the same code, unlike two documents of a large collection.
 */
export async function generateUnusedCode<Model>(
  collection: CollectionReference<Model>,
  field: keyof Model & string,
  length: number,
): Promise<string> {
  const code = generateReadableCode(length);
  const holders = await collection
    .where(field, '==', code)
    .select()
    .limit(1)
    .get();
  return holders.empty ? code : generateUnusedCode(collection, field, length);
}
