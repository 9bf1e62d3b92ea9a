import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { renderConsole } from '../../console/src/renderConsole';
import { connectFirebase } from '../../console/src/services/firebaseConnection';
import {
  AUTH_ORIGIN,
  FUNCTIONS_BASE_URL,
  HOST,
  PORTS,
  PROJECT_ID,
} from '../stack/addresses';

renderConsole(() => {
  const connection = connectFirebase({
    firebaseOptions: { projectId: PROJECT_ID, apiKey: PROJECT_ID },
    functionsOrigin: FUNCTIONS_BASE_URL,
  });
  connectAuthEmulator(connection.auth, AUTH_ORIGIN, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, HOST, PORTS.firestore);
  return connection;
});
