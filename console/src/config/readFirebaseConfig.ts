import { FUNCTIONS_REGION } from '@corsia/domain';
import * as z from 'zod';

import type { FirebaseConfig } from '../services/firebaseConnection';

const settingSchema = z.string().trim().min(1);
const environmentSchema = z.object({
  VITE_FIREBASE_API_KEY: settingSchema,
  VITE_FIREBASE_APP_ID: settingSchema,
  VITE_FIREBASE_PROJECT_ID: settingSchema,
});

export function readFirebaseConfig(environment: unknown): FirebaseConfig {
  const parsed = environmentSchema.safeParse(environment);
  if (!parsed.success) {
    const missingNames = parsed.error.issues.map(({ path }) => path.join('.'));
    throw new Error(`console/.env has no value for ${missingNames.join(', ')}`);
  }
  const projectId = parsed.data.VITE_FIREBASE_PROJECT_ID;
  return {
    firebaseOptions: {
      apiKey: parsed.data.VITE_FIREBASE_API_KEY,
      appId: parsed.data.VITE_FIREBASE_APP_ID,
      projectId,
    },
    functionsOrigin: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  };
}
