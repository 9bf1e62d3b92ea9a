import type { Coordinates } from '@corsia/domain';

export interface DeviceState {
  isOnline: boolean;
  isLocationDenied: boolean;
  isCameraDenied: boolean;
  /** Null simulates a phone that gets no fix. */
  position: Coordinates | null;
}

/** The simulated phone's state: the control panel writes it, and the preview adapters read it. */
export interface DeviceControls {
  getState: () => DeviceState;
  updateState: (changes: Partial<DeviceState>) => void;
  subscribe: (listener: () => void) => () => void;
}

const DEFAULT_STATE: DeviceState = {
  isOnline: true,
  isLocationDenied: false,
  isCameraDenied: false,
  position: { lat: 45.4642, lng: 9.19 },
};

export function createDeviceControls(
  initialState: Partial<DeviceState> = {},
): DeviceControls {
  const listeners = new Set<() => void>();
  let state = { ...DEFAULT_STATE, ...initialState };

  return {
    getState: () => state,
    updateState: changes => {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
