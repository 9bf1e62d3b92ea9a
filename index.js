import { createConnectionConfig } from '@/config/createConnectionConfig';
import productionSettings from '@/config/production.json';
import { registerApp } from '@/config/registerApp';
import { createNativeDevice } from '@/device/native';
import { createAuthPersistence } from '@/services/authPersistence';
import { connectFirebase } from '@/services/firebaseConnection';

const config = createConnectionConfig(productionSettings);
const device = createNativeDevice();

registerApp(
  device,
  connectFirebase(config, createAuthPersistence(device.secureStorage)),
);
