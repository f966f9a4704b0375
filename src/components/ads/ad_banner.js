import {useIsFocused} from '@react-navigation/native';
import {getEnv} from 'mobx-state-tree';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import Rule from '../layout/rule';

/** The ad at the foot of a screen. It goes when its screen is covered, as by a document. */
export default function AdBanner() {
  const {ads} = getEnv(useStore());
  const isFocused = useIsFocused();
  return ads && isFocused ? (
    <View role="group" aria-label="Advertisement">
      <Rule />
      <View style={styles.place}>{ads.showBanner()}</View>
    </View>
  ) : null;
}

const styles = StyleSheet.create({place: {alignItems: 'center'}});
