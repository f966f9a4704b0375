import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStore} from '../../stores/context';
import {themedStyles} from '../../theme';
import {HIGHLIGHTS, INKS} from '../../theme/document_colors';
import Button from '../controls/button';
import Tappable from '../controls/tappable';
import Sheet from './sheet';
import {useSheetCommand} from './use_sheet_command';

const ColorSheet = observer(({title, format, swatches, noneLabel}) => {
  const current = useStore().editor.status[format];
  const styles = useStyles();
  const run = useSheetCommand();
  const choosing = value => () => run('format', {key: format, value});
  return (
    <Sheet title={title}>
      <View style={styles.swatches}>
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
      </View>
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
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
    marginBottom: 6,
  },
  place: {width: '16.66%', alignItems: 'center'},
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
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
