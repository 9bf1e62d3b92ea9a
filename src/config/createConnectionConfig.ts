import { FUNCTIONS_REGION } from '@corsia/domain';
import type { FirebaseConfig } from '@/services/firebaseConnection';
import type settings from './production.json';

type ProductionSettings = typeof settings;

export function createConnectionConfig(
  values: ProductionSettings,
): FirebaseConfig {
  const missingNames = Object.entries(values)
    .filter(([, value]) => value.trim() === '')
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `src/config/production.json has no value for ${missingNames.join(', ')}`,
    );
  }

  return {
    firebaseOptions: {
      apiKey: values.firebaseApiKey,
      appId: values.firebaseAppId,
      projectId: values.firebaseProjectId,
    },
    functionsOrigin: `https://${FUNCTIONS_REGION}-${values.firebaseProjectId}.cloudfunctions.net`,
  };
}
