import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import {
  createDatabase,
  type Database,
} from '../../functions/src/core/database';
import { PROJECT_ID } from './addresses';
import { applyEmulatorEnvironment } from './environment';

/** Initialises the Admin SDK's default app on the emulators. */
export function connectAdminApp(): Database {
  applyEmulatorEnvironment();
  const app = initializeApp({
    projectId: PROJECT_ID,
    // Without it, createCustomToken asks the metadata server for the service account.
    serviceAccountId: `functions@${PROJECT_ID}.iam.gserviceaccount.com`,
  });
  return createDatabase(getFirestore(app));
}
