import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import {
  connectFirebase,
  type FirebaseConnection,
} from '@/services/firebaseConnection';
import { PORTS, PROJECT_ID, REGION } from './addresses';

/** The app's Firebase connection to the emulators on `host`. */
export function connectToEmulators(
  host: string,
  persistence: Persistence,
): FirebaseConnection {
  const connection = connectFirebase(
    {
      firebaseOptions: { projectId: PROJECT_ID, apiKey: PROJECT_ID },
      functionsOrigin: `http://${host}:${PORTS.functions}/${PROJECT_ID}/${REGION}`,
    },
    persistence,
  );
  connectAuthEmulator(connection.auth, `http://${host}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(connection.firestore, host, PORTS.firestore);
  return connection;
}
