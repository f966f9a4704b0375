import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {COLUMN, SPACE} from '../../theme';
import Banner from './banner';

export default observer(function CurrentBanner() {
  const {banner} = useStore();
  return (
    banner.current && (
      <View style={[styles.place, banner.current.isPassing && styles.floating]}>
        <Banner {...banner.current} onDismiss={banner.dismiss} />
      </View>
    )
  );
});

const styles = StyleSheet.create({
  place: {
    ...COLUMN,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
  },
  // What comes and goes by itself must not move the text under the user's finger.
  floating: {position: 'absolute', zIndex: 1},
});
