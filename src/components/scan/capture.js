import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useDevice, useStore} from '../../stores/context';
import {SCRIPTS} from '../../stores/enums/scripts';
import {COLUMN, SPACE} from '../../theme';
import ChoiceChips from '../controls/choice_chips';
import Loading from '../feedback/loading';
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

  if (recognition.is_reading) {
    return <Loading message="Reading the page…" style={styles.fill} />;
  }
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.column}>
      {isDenied ? (
        <CameraDenied />
      ) : (
        <CameraView viewfinder={viewfinder} isOn={isAllowed} />
      )}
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
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {
    ...COLUMN,
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.medium,
    padding: SPACE.large,
    paddingTop: SPACE.tiny,
  },
});
