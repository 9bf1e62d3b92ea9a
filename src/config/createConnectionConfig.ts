import { FUNCTIONS_REGION } from '@corsia/domain';
import type settings from './production.json';

export type ProductionSettings = typeof settings;

interface ProductionConnectionConfig {
  firebaseOptions: { apiKey: string; appId: string; projectId: string };
  functionsOrigin: string;
}

export function createConnectionConfig(
  values: ProductionSettings,
): ProductionConnectionConfig {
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
