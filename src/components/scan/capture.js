import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDevice, useStore} from '../../stores/context';
import {SCRIPTS} from '../../stores/enums/scripts';
import {COLUMN, SPACE} from '../../theme';
import ChoiceChips from '../controls/choice_chips';
import Loading from '../feedback/loading';
import {useSideways} from '../layout/use_sideways';
import CameraDenied from './camera_denied';
import CameraView from './camera_view';
import ShutterBar from './shutter_bar';

/** Asks for the camera, which Android does not know to be refused until it is asked. */
function useCameraAccess() {
  const {usePermission} = useDevice().camera;
  const {hasPermission, requestPermission} = usePermission();
  const [hasAsked, setAsked] = useState(hasPermission);
  useEffect(() => {
    if (!hasAsked) {
      requestPermission().finally(() => setAsked(true));
    }
  }, [hasAsked, requestPermission]);
  return {isAllowed: hasPermission, isDenied: hasAsked && !hasPermission};
}

export default observer(function Capture() {
  const {recognition, scan} = useStore();
  const {isAllowed, isDenied} = useCameraAccess();
  const viewfinder = useRef(null);
  const isSideways = useSideways();

  if (recognition.is_reading) {
    return <Loading message="Reading the page…" style={styles.fill} />;
  }
  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.column, isSideways && styles.inRow]}>
      <View style={[styles.part, styles.camera, isSideways && styles.fill]}>
        {isDenied ? (
          <CameraDenied />
        ) : (
          <CameraView viewfinder={viewfinder} isOn={isAllowed} />
        )}
      </View>
      <View style={[styles.part, isSideways && styles.beside]}>
        <ChoiceChips
          label="Language"
          options={SCRIPTS}
          value={recognition.script}
          onChange={recognition.setScript}
        />
        <ShutterBar
          hasCamera={isAllowed}
          onShutter={() => scan.capture(viewfinder.current.takePhoto)}
        />
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {
    ...COLUMN,
    flexGrow: 1,
    gap: SPACE.medium,
    padding: SPACE.large,
    paddingTop: SPACE.tiny,
  },
  inRow: {flexDirection: 'row'},
  part: {alignItems: 'center', justifyContent: 'center', gap: SPACE.medium},
  camera: {flexGrow: 1},
  beside: {width: 280},
});
