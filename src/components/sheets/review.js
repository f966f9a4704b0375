import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import {SPACE} from '../../theme';
import {counted} from '../../utils/counted';
import EmptyState from '../feedback/empty_state';
import Loading from '../feedback/loading';
import ChangeCard from '../review/change_card';
import Label from '../text/label';
import Sheet from './sheet';

export default observer(function ReviewSheet({sheetId}) {
  const {review} = useStore();
  const {changes, count} = review;
  useLayoutEffect(() => {
    review.begin();
  }, [review]);

  function show(index) {
    review.show(index);
    SheetManager.hide(sheetId);
  }

  const list = {
    data: changes,
    renderItem: ({item, index}) => (
      <ChangeCard
        change={item}
        onShow={() => show(index)}
        onRevert={() => review.revert(index)}
      />
    ),
    onEndReached: () => review.fetchMore(),
    ListHeaderComponentStyle: {marginBottom: SPACE.tiny},
    ListHeaderComponent: (
      <Label type="detail" color="quiet">
        {counted(count, 'change')} since the file was opened. Everything else
        stays exactly as it was.
      </Label>
    ),
  };

  return (
    <Sheet title="Review changes" list={list}>
      {changes ? (
        <EmptyState
          icon="check"
          title="No changes"
          message="The document is just as it was when you opened it."
        />
      ) : (
        <Loading message="Comparing…" />
      )}
    </Sheet>
  );
});
