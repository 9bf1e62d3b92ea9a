import { HOST, PORTS, PROJECT_ID } from './addresses';

/** Points the Admin SDK and child processes at the emulators, and keeps them off the internet. */
export function applyEmulatorEnvironment(): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    // Google's libraries otherwise probe the cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:9`,
    // The Firebase CLI otherwise looks up newer versions of itself and of firebase-functions.
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  });
}

/**
 * Limits the Firestore emulator's JVM to its fast compiler. In a run of a few minutes, the optimising
 * compiler takes more CPU time than it saves.
 */
export function applyShortRunJvmOptions(): void {
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
}
