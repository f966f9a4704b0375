import {useImperativeHandle, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {chooseFile} from './file_dialogs';
import {keepPhoto} from './photos';
import './scan.css';

const listeners = new Set();
let isAllowed = new URLSearchParams(location.search).get('camera') !== 'denied';

function setAllowed(value) {
  isAllowed = value;
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const requestPermission = async () => isAllowed;

const usePermission = () => ({
  hasPermission: useSyncExternalStore(subscribe, () => isAllowed),
  requestPermission,
});

function Viewfinder({ref, style}) {
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const file = await chooseFile('image/*');
      return file && keepPhoto(file);
    },
  }));
  return (
    <View style={style}>
      <div className="viewfinder">
        <p>In the preview, the shutter asks for a picture of a page.</p>
      </div>
    </View>
  );
}

export const camera = {
  usePermission,
  openSettings: () =>
    // eslint-disable-next-line no-alert -- it stands in for the system's settings
    setAllowed(window.confirm('Allow Deckle to use the camera?')),
  Viewfinder,
};

/** The panel's way to deny the camera. `?camera=denied` starts that way. */
export function CameraSwitch() {
  return (
    <p>
      <label>
        <input
          type="checkbox"
          checked={!usePermission().hasPermission}
          onChange={({target}) => setAllowed(!target.checked)}
        />{' '}
        Deny the camera
      </label>
    </p>
  );
}
