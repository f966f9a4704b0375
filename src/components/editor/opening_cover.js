import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../../theme';
import Loading from '../feedback/loading';

const PATIENCE_MS = 400;

/** Keeps touches from a document that is opening. A spinner would only flash for most files. */
export default function OpeningCover() {
  const styles = useStyles();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={StyleSheet.absoluteFill}>
      {isSlow && <Loading message="Opening…" style={styles.loading} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  loading: {flex: 1, backgroundColor: colors.ground},
}));
