import {SPACE, TARGET, themedStyles} from '../../theme';
import Grid from '../layout/grid';
import Row from '../layout/row';
import Label from '../text/label';
import Tappable from './tappable';

/** One choice among a few `options`, each `{label, value}`. With `columns`, they fill even rows. */
export default function ChoiceChips({
  label,
  options,
  value,
  columns,
  onChange,
}) {
  const styles = useStyles();
  const [Group, layout] = columns ? [Grid, {columns}] : [Row, {wrap: true}];
  return (
    <Group role="radiogroup" aria-label={label} {...layout}>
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
    </Group>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.large,
    borderRadius: TARGET / 2,
    backgroundColor: colors.card,
  },
  chosen: {backgroundColor: colors.accent},
}));
