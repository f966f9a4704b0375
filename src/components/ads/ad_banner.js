import {useIsFocused} from '@react-navigation/native';
import {getEnv} from 'mobx-state-tree';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {themedStyles} from '../../theme';

/** The ad at the foot of a screen. It goes when its screen is covered, as by a document. */
export default function AdBanner() {
  const {ads} = getEnv(useStore());
  const isFocused = useIsFocused();
  const styles = useStyles();
  return ads && isFocused ? (
    <View role="group" aria-label="Advertisement" style={styles.place}>
      {ads.showBanner()}
    </View>
  ) : null;
}

const useStyles = themedStyles(colors => ({
  place: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
}));
