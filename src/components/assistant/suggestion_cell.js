import {observer} from 'mobx-react';
import {memo} from 'react';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import ChangedText from '../text/changed_text';
import Label from '../text/label';
import CheckRow from './check_row';

const PROBLEMS = {
  changed: 'The text has changed, so this no longer fits.',
  locked: 'This would change only what is locked.',
};

/** Text in `parts`, of which every second one stands out. */
const marked = (parts, change) =>
  parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <ChangedText key={index} change={change}>
        {part}
      </ChangedText>
    ),
  );

const Correction = memo(({lead, before, after, tail, reason}) => (
  <>
    <Label>
      {lead}
      <ChangedText change="removed">{before.join('')}</ChangedText>
      {' → '}
      <ChangedText change="added">{after.join('')}</ChangedText>
      {tail}
    </Label>
    <Label type="caption" color="quiet">
      {reason}
    </Label>
  </>
));

const Rewrite = memo(({before, after}) => {
  const styles = useStyles();
  return (
    <>
      <Label type="tag" color="quiet">
        Before
      </Label>
      <Label type="detail" color="quiet" style={styles.before}>
        {marked(before, 'removed')}
      </Label>
      <Label type="tag" color="accent">
        After
      </Label>
      <Label>{marked(after, 'added')}</Label>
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
  before: {marginBottom: SPACE.small},
  problem: {marginTop: -SPACE.tiny, marginHorizontal: SPACE.medium},
}));
