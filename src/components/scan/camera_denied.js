import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../stores/context';
import {SPACE} from '../../theme';
import Button from '../controls/button';
import EmptyState from '../feedback/empty_state';

export default function CameraDenied() {
  const {camera} = useDevice();
  return (
    <View style={styles.centred}>
      <EmptyState
        icon="camera"
        title="Camera access is off"
        message="Deckle needs the camera to photograph a page. The photo never leaves this device. Allow the camera in your phone’s settings, or choose a photo that you have.">
        <Button
          kind="primary"
          label="Open settings"
          onPress={() => camera.openSettings()}
          style={styles.button}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {flexGrow: 1, justifyContent: 'center'},
  button: {marginTop: SPACE.small},
});
