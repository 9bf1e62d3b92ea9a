import { useSyncExternalStore, type ReactElement } from 'react';
import { Toggle } from '../components/Toggle';
import type { PanelSection } from '../panelSection';
import { usePreview } from '../previewContext';

function PhoneSettings(): ReactElement {
  const { controls, restartApp } = usePreview();
  const { subscribe, getState, updateState } = controls.device;
  const state = useSyncExternalStore(subscribe, getState);

  return (
    <>
      <Toggle
        label="Offline"
        isOn={!state.isOnline}
        onChange={isOffline => updateState({ isOnline: !isOffline })}
      />
      <Toggle
        label="Deny location"
        isOn={state.isLocationDenied}
        onChange={isLocationDenied => updateState({ isLocationDenied })}
      />
      <Toggle
        label="Deny camera"
        isOn={state.isCameraDenied}
        onChange={isCameraDenied => updateState({ isCameraDenied })}
      />
      <div className="actions">
        <button type="button" className="button" onClick={() => restartApp()}>
          Restart the app
        </button>
      </div>
    </>
  );
}

export const section: PanelSection = {
  title: 'Phone',
  order: 20,
  Content: PhoneSettings,
};
