import {
  createDeviceControls,
  type DeviceControls,
  type DeviceState,
} from '../device/deviceControls';

export const DEVICE_STATE_KEY = 'corsia-device-state';

/** A reload stands for an app restart, which leaves the phone's network and permissions as they were. */
export function createPersistentDeviceControls(): DeviceControls {
  const storedState = JSON.parse(
    sessionStorage.getItem(DEVICE_STATE_KEY) ?? '{}',
  ) as Partial<DeviceState>;
  const controls = createDeviceControls(storedState);
  controls.subscribe(() =>
    sessionStorage.setItem(
      DEVICE_STATE_KEY,
      JSON.stringify(controls.getState()),
    ),
  );
  return controls;
}
