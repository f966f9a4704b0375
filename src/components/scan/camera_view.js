import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useDevice, useStore} from '../../stores/context';
import {RADIUS, SPACE} from '../../theme';
import {DARK} from '../../theme/colors';
import Label from '../text/label';

export default observer(function CameraView({viewfinder, isOn}) {
  const {banner, scan} = useStore();
  const {Viewfinder} = useDevice().camera;
  const report = () =>
    banner.show({
      tone: 'error',
      title: 'The camera isn’t available',
      message: 'Close other apps that use it, or choose a photo instead.',
    });
  return (
    <>
      <View style={styles.frame}>
        {isOn && (
          <Viewfinder
            ref={viewfinder}
            onError={report}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Label type="label" style={styles.number}>
          Page {scan.next_number}
        </Label>
      </View>
      <Label type="caption" color="quiet" style={styles.hint}>
        Fill the frame with the page, in even light. The photo is read on this
        device and then deleted.
      </Label>
    </>
  );
});

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: 160,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: DARK.card,
  },
  number: {
    margin: SPACE.medium,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tiny,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: DARK.scrim,
    color: DARK.text,
  },
  hint: {maxWidth: 320, textAlign: 'center'},
});
