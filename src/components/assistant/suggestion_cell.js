import {observer} from 'mobx-react';
import {memo} from 'react';
import {Text} from 'react-native';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import Label from '../text/label';
import CheckRow from './check_row';

const PROBLEMS = {
  changed: 'The text has changed, so this no longer fits.',
  locked: 'This would change only what is locked.',
};

/** Text in `parts`, of which every second one stands out. */
const marked = (parts, style) =>
  parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={style}>
        {part}
      </Text>
    ),
  );

const Correction = memo(({lead, before, after, tail, reason}) => {
  const styles = useStyles();
  return (
    <>
      <Label>
        {lead}
        <Text style={styles.removed}>{before.join('')}</Text>
        {' → '}
        <Text style={styles.added}>{after.join('')}</Text>
        {tail}
      </Label>
      <Label type="caption" color="quiet">
        {reason}
      </Label>
    </>
  );
});

const Rewrite = memo(({before, after}) => {
  const styles = useStyles();
  return (
    <>
      <Label type="caption" color="quiet" style={styles.side}>
        Before
      </Label>
      <Label type="detail" color="quiet" style={styles.before}>
        {marked(before, styles.removed)}
      </Label>
      <Label type="caption" color="accent" style={styles.side}>
        After
      </Label>
      <Label>{marked(after, styles.added)}</Label>
    </>
  );
});

export default observer(function SuggestionCell({suggestion}) {
  const styles = useStyles();
  const {accepted, preview, reason} = suggestion;
  const Change = reason === undefined ? Rewrite : Correction;
  return (
    <>
      <CheckRow
        isChecked={accepted}
        disabled={Boolean(preview.problem)}
        onChange={suggestion.accept}
        style={styles.cell}>
        <Change {...preview} reason={reason} />
      </CheckRow>
      {preview.problem && (
        <Label type="caption" color="quiet" style={styles.problem}>
          {PROBLEMS[preview.problem]}
        </Label>
      )}
    </>
  );
});

const useStyles = themedStyles(colors => ({
  cell: {borderRadius: RADIUS, backgroundColor: colors.card},
  side: {fontWeight: '600'},
  before: {marginBottom: SPACE.small},
  removed: {color: colors.danger, textDecorationLine: 'line-through'},
  added: {color: colors.accent, fontWeight: '600'},
  problem: {marginTop: -SPACE.tiny, marginHorizontal: SPACE.medium},
}));
