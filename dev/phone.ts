import { type TurboModule, TurboModuleRegistry } from 'react-native';
import { registerApp } from '@/config/registerApp';
import { createNativeDevice } from '@/device/native';
import { createAuthPersistence } from '@/services/authPersistence';
import { connectToEmulators } from './stack/connectToEmulators';

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

/** The emulators run beside Metro, whose address differs between simulators and real phones. */
function getMetroHost(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  if (!scriptURL.startsWith('http')) {
    throw new Error(
      `A debug build needs Metro (npm run dev), but its bundle came from ${scriptURL}`,
    );
  }
  return new URL(scriptURL).hostname;
}

const device = createNativeDevice();

registerApp(
  device,
  connectToEmulators(
    getMetroHost(),
    createAuthPersistence(device.secureStorage),
  ),
);
