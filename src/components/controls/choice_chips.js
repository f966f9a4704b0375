import {View} from 'react-native';
import {SPACE, TARGET, themedStyles} from '../../theme';
import Label from '../text/label';
import Tappable from './tappable';

/** One choice among a few `options`, each `{label, value}`. */
export default function ChoiceChips({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isChosen && styles.chosen]}>
            <Label type="label" color={isChosen ? 'onAccent' : 'text'}>
              {option.label}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small},
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.large,
    borderRadius: TARGET / 2,
    backgroundColor: colors.card,
  },
  chosen: {backgroundColor: colors.accent},
}));
