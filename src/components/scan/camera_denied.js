import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../stores/context';
import EmptyState from '../feedback/empty_state';

export default function CameraDenied() {
  const {camera} = useDevice();
  return (
    <View style={styles.centred}>
      <EmptyState
        icon="camera"
        title="Camera access is off"
        message="Deckle needs the camera to photograph a page. The photo never leaves this device. Allow the camera in your phone’s settings, or choose a photo that you have."
        action={{label: 'Open settings', onPress: () => camera.openSettings()}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {flexGrow: 1, justifyContent: 'center'},
});
