import { FUNCTIONS_REGION } from '@corsia/domain';
import firebaseConfig from '../../firebase.dev.json';

export const PROJECT_ID = 'demo-corsia';
export const REGION = FUNCTIONS_REGION;
export const HOST = '127.0.0.1';
export const ALL_INTERFACES = '0.0.0.0';

/** Added to every port, so that a test stack can run beside `npm run dev`, whose offset is 0. */
export const PORT_OFFSET = Number(process.env.CORSIA_PORT_OFFSET ?? 0);

const { auth, firestore, functions } = firebaseConfig.emulators;

export const PORTS = {
  auth: auth.port + PORT_OFFSET,
  firestore: firestore.port + PORT_OFFSET,
  functions: functions.port + PORT_OFFSET,
  smtp: 2525 + PORT_OFFSET,
  control: 4600 + PORT_OFFSET,
  preview: 5173 + PORT_OFFSET,
  console: 5174 + PORT_OFFSET,
  metro: 8081 + PORT_OFFSET,
};

export const AUTH_ORIGIN = `http://${HOST}:${PORTS.auth}`;
export const FIRESTORE_ORIGIN = `http://${HOST}:${PORTS.firestore}`;
export const FUNCTIONS_ORIGIN = `http://${HOST}:${PORTS.functions}`;
export const FUNCTIONS_BASE_URL = `${FUNCTIONS_ORIGIN}/${PROJECT_ID}/${REGION}`;
export const CONTROL_ORIGIN = `http://${HOST}:${PORTS.control}`;
export const PREVIEW_ORIGIN = `http://${HOST}:${PORTS.preview}`;
export const CONSOLE_ORIGIN = `http://${HOST}:${PORTS.console}`;
