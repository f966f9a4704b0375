import {observer} from 'mobx-react';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import Tappable from '../controls/tappable';
import Icon from '../icon';
import Label from '../text/label';

/** A quote or a Brief's item. A tap puts the panel away, to show its paragraph in full. */
export default observer(function CitationLink({citation}) {
  const {assistant} = useStore();
  const styles = useStyles();
  const {quote, text, target} = citation;

  function show() {
    assistant.showSource(citation);
    SheetManager.hide('assistant');
  }

  return (
    <Tappable
      disabled={!target}
      onPress={show}
      style={[styles.link, !text && target && styles.quote]}>
      {!text && (
        <Icon name="quote" size={17} color={target ? 'accent' : 'quiet'} />
      )}
      <Label type="detail" numberOfLines={text ? 0 : 3} style={styles.words}>
        {text || quote || 'Source'}
      </Label>
      {Boolean(target) && <Icon name="forward" size={17} color="quiet" />}
    </Tappable>
  );
});

const useStyles = themedStyles(colors => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingVertical: 10,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  quote: {backgroundColor: colors.accentSoft},
  words: {flex: 1},
}));
