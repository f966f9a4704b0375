import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStore} from '../../stores/context';
import {SPACE, themedStyles} from '../../theme';
import Tappable from '../controls/tappable';
import TileButton from '../controls/tile_button';
import Icon from '../icon';
import Row from '../layout/row';

const SHUTTER = 76;

export default observer(function ShutterBar({hasCamera, onShutter}) {
  const {recognition, scan} = useStore();
  const styles = useStyles();
  return (
    <Row style={styles.bar}>
      <TileButton
        style={styles.side}
        icon="image"
        label="Choose photo"
        disabled={recognition.is_busy}
        onPress={() => scan.capture(recognition.copyFromLibrary)}
      />
      <Tappable
        aria-label="Capture"
        disabled={!hasCamera || recognition.is_busy}
        onPress={onShutter}
        style={styles.ring}>
        <View style={styles.shutter}>
          <Icon name="camera" size={26} color="onAccent" />
        </View>
      </Tappable>
      {scan.has_pages ? (
        <TileButton
          style={styles.side}
          icon="document"
          label="Review text"
          onPress={() => scan.review()}
        />
      ) : (
        <View style={styles.side} />
      )}
    </Row>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {alignSelf: 'stretch'},
  side: {flex: 1},
  ring: {
    width: SHUTTER,
    height: SHUTTER,
    padding: SPACE.tiny,
    borderRadius: SHUTTER / 2,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SHUTTER / 2,
    backgroundColor: colors.accent,
  },
}));
