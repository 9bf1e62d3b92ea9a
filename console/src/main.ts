import { readFirebaseConfig } from './config/readFirebaseConfig';
import { renderConsole } from './renderConsole';
import { connectFirebase } from './services/firebaseConnection';

renderConsole(() => connectFirebase(readFirebaseConfig(import.meta.env)));
