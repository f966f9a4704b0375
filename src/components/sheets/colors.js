import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {themedStyles} from '../../theme';
import {HIGHLIGHTS, INKS} from '../../theme/document_colors';
import Button from '../controls/button';
import Tappable from '../controls/tappable';
import Grid from '../layout/grid';
import Sheet from './sheet';
import {useSheetCommand} from './use_sheet_command';

const ColorSheet = observer(({title, format, swatches, noneLabel}) => {
  const current = useStore().editor.status[format];
  const styles = useStyles();
  const run = useSheetCommand();
  const choosing = value => () => run('format', {key: format, value});
  return (
    <Sheet title={title}>
      <Grid fixed columns={6} gap={0}>
        {swatches.map(({label, value, color}) => (
          <Tappable
            key={value}
            aria-label={label}
            aria-pressed={value === current}
            accessibilityState={{selected: value === current}}
            onPress={choosing(value)}
            style={styles.place}>
            <View style={[styles.ring, value === current && styles.chosen]}>
              <View style={[styles.swatch, {backgroundColor: color}]} />
            </View>
          </Tappable>
        ))}
      </Grid>
      <Button label={noneLabel} onPress={choosing(null)} />
    </Sheet>
  );
});

export const TextColorSheet = () => (
  <ColorSheet
    title="Text colour"
    format="color"
    swatches={INKS}
    noneLabel="Automatic"
  />
);

export const HighlightSheet = () => (
  <ColorSheet
    title="Highlight"
    format="highlight"
    swatches={HIGHLIGHTS}
    noneLabel="No highlight"
  />
);

const useStyles = themedStyles(colors => ({
  place: {alignItems: 'center', paddingBottom: 6},
  ring: {
    padding: 3,
    borderRadius: 24,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: {borderColor: colors.accent},
  swatch: {
    width: 38,
    height: 38,
    borderRadius: 19,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.quiet,
  },
}));
