import {StyleSheet} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import {SPACE} from '../../theme';
import Tappable from '../controls/tappable';
import EmptyState from '../feedback/empty_state';
import Waiting from '../feedback/waiting';
import Label from '../text/label';
import Sheet from './sheet';
import {usePageAnswer} from './use_page_answer';

export default function OutlineSheet({sheetId}) {
  const {markdownPreview, page} = useStore();
  const {answer: headings, error} = usePageAnswer('outline');

  function jumpTo(id) {
    markdownPreview.hide();
    page.tell('showParagraph', id);
    SheetManager.hide(sheetId);
  }

  const renderItem = ({item: {id, level, text}}) => (
    <Tappable
      onPress={() => jumpTo(id)}
      style={[
        styles.heading,
        {paddingLeft: Math.min(level - 1, 4) * SPACE.large},
      ]}>
      <Label type={level === 1 ? 'strong' : 'body'} numberOfLines={2}>
        {text}
      </Label>
    </Tappable>
  );

  return (
    <Sheet title="Outline" list={{data: headings, renderItem}}>
      {headings ? (
        <EmptyState
          icon="bulleted_list"
          title="No headings yet"
          message="Make a line a heading with H1, H2 or H3, and it appears here."
        />
      ) : (
        <Waiting error={error} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: {justifyContent: 'center', paddingVertical: SPACE.small},
});
