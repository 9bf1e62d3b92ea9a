import { systemClock } from '@corsia/domain';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import type { Device } from '@/device';
import { createServices } from '@/services';
import type { FirebaseConnection } from '@/services/firebaseConnection';
import { createServerClock } from '@/services/serverClock';
import { name as moduleName } from '../../app.json';

/** Registers the root component that MainActivity and AppDelegate start. */
export function registerApp(
  device: Device,
  connection: FirebaseConnection,
): void {
  const clock = createServerClock(systemClock);
  const services = createServices(connection, clock);

  AppRegistry.registerComponent(moduleName, () => () => (
    <App services={services} device={device} clock={clock} />
  ));
}
