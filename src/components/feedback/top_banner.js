import {ScrollView, StyleSheet} from 'react-native';
import {COLUMN, SPACE} from '../../theme';
import Banner from './banner';

/** A Banner under a screen's header. However large its text, it leaves room for the screen. */
export default function TopBanner({isPassing, ...banner}) {
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.place, isPassing && styles.floating]}>
      <Banner style={styles.banner} {...banner} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  place: {...COLUMN, flexGrow: 0, flexShrink: 0, maxHeight: '60%'},
  // What comes and goes by itself must not move the text under the user's finger.
  floating: {position: 'absolute', zIndex: 1},
  banner: {marginHorizontal: SPACE.large, marginVertical: SPACE.small},
});
