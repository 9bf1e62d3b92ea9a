import { systemClock } from '@corsia/domain';
import {
  browserLocalPersistence,
  onAuthStateChanged,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { createServices } from '@/services';
import { createServerClock } from '@/services/serverClock';
import { TEST_PASSWORD } from '../../seed/logins';
import { HOST } from '../../stack/addresses';
import { fetchClockOffsetMs } from '../../stack/controlClient';
import { connectToEmulators } from '../../stack/connectToEmulators';
import { createPreviewDevice } from '../device';
import { getRootElement } from '../getRootElement';
import { installNetworkSimulation } from './networkSimulation';
import { createPersistentDeviceControls } from './persistentDeviceControls';
import {
  APP_STARTED_EVENT,
  getAppPath,
  LOGIN_PARAMETER,
} from './previewControls';

const deviceControls = createPersistentDeviceControls();
installNetworkSimulation(deviceControls);

const clock = createServerClock(systemClock);
function setClockOffsetMs(offsetMs: number): void {
  clock.synchronize(systemClock.getNowMs() + offsetMs);
}
setClockOffsetMs(await fetchClockOffsetMs());

const device = createPreviewDevice(deviceControls);
const connection = connectToEmulators(HOST, browserLocalPersistence);
const { auth } = connection;

const loginEmail = new URLSearchParams(location.search).get(LOGIN_PARAMETER);
if (loginEmail) {
  history.replaceState(null, '', getAppPath());
  deviceControls.updateState({ isOnline: true });
  await signInWithEmailAndPassword(auth, loginEmail, TEST_PASSWORD);
}

const root = createRoot(getRootElement());
root.render(
  <App
    services={createServices(connection, clock)}
    device={device}
    clock={clock}
  />,
);

window.previewControls = {
  device: deviceControls,
  setClockOffsetMs,
  getUserId: () => auth.currentUser?.uid ?? null,
  subscribeToUser: listener => onAuthStateChanged(auth, listener),
  unmountApp: () => root.unmount(),
};
window.parent.dispatchEvent(new Event(APP_STARTED_EVENT));
