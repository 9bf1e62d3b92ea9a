import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Dependencies, ServerContext } from './context';
import { createDatabase } from './database';

/** Uses the default Admin app, which the entry point initializes. */
export function createServerContext(dependencies: Dependencies): ServerContext {
  return {
    ...dependencies,
    auth: getAuth(),
    database: createDatabase(getFirestore()),
  };
}
