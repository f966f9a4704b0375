import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStore} from '../../stores/context';
import {SPACE, themedStyles} from '../../theme';
import Tappable from '../controls/tappable';
import Icon from '../icon';
import Row from '../layout/row';
import Label from '../text/label';

const SHUTTER = 76;

function SideButton({icon, label, ...props}) {
  const styles = useStyles();
  return (
    <Tappable style={styles.side} {...props}>
      <Icon name={icon} size={24} color="accent" />
      <Label type="caption" style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}

export default observer(function ShutterBar({hasCamera, onShutter}) {
  const {recognition, scan} = useStore();
  const styles = useStyles();
  return (
    <Row style={styles.bar}>
      <SideButton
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
        <SideButton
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
  side: {flex: 1, alignItems: 'center', gap: SPACE.tiny},
  label: {fontWeight: '600', textAlign: 'center'},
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
