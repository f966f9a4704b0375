import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStore} from '../../stores/context';
import {COLUMN, SPACE, themedStyles} from '../../theme';
import Button from '../controls/button';
import Card from '../layout/card';
import Label from '../text/label';

/** Floats over the document, which can be read and edited while its PDF is made. */
export default observer(function ExportProgress() {
  const {exporting} = useStore();
  const styles = useStyles();
  return (
    exporting.is_exporting && (
      <View style={styles.place}>
        <Card style={styles.card}>
          <View
            accessible
            role="progressbar"
            aria-label="Making the PDF"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={exporting.percent}
            style={styles.progress}>
            <Label type="label">Making the PDF…</Label>
            <View style={styles.track}>
              <View style={[styles.bar, {width: `${exporting.percent}%`}]} />
            </View>
          </View>
          <Button label="Cancel" kind="plain" onPress={exporting.stop} />
        </Card>
      </View>
    )
  );
});

const useStyles = themedStyles(colors => ({
  place: {...COLUMN, position: 'absolute', bottom: 0, padding: SPACE.large},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    padding: SPACE.small,
    paddingLeft: SPACE.large,
    borderWidth: 1,
    borderColor: colors.line,
  },
  progress: {flex: 1, gap: SPACE.small},
  track: {
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  bar: {height: '100%', backgroundColor: colors.accent},
}));
