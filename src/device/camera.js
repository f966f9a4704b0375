import {useEffect, useImperativeHandle, useMemo, useState} from 'react';
import {AppState, Linking} from 'react-native';
import {
  Camera,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';

function useIsInForeground() {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
}

/** What the back camera sees. `ref.takePhoto()` resolves to the path of a temporary JPEG. */
function Viewfinder({ref, style, onError}) {
  // iOS would otherwise write HEIC.
  const output = usePhotoOutput({containerFormat: 'jpeg'});
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await output.capturePhotoToFile({}, {})).filePath,
  }));
  return (
    <Camera
      device="back"
      isActive={useIsInForeground()}
      outputs={useMemo(() => [output], [output])}
      // A phone held flat over a page cannot sense which way is up.
      orientationSource="interface"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onError={onError}
      style={style}
    />
  );
}

export const camera = {
  /** Gives `{hasPermission, requestPermission}`, and follows changes made in Settings. */
  usePermission: useCameraPermission,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
