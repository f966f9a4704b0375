import {useIsFocused} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {COLUMN, SPACE} from '../../theme';
import RecentCell from '../cells/recent_cell';
import EmptyState from '../feedback/empty_state';
import Label from '../text/label';
import RecoveredWork from './recovered_work';

// A covered list has no height, and would take that as room for every row.
const ROWS_WHILE_COVERED = 12;

const renderRecent = ({item}) => <RecentCell recent={item} />;

export default observer(function RecentsList({header}) {
  const {recents, is_loaded} = useStore();
  const shown = useRef({rows: []});
  // While covered it ignores changes, so that it takes no time from the file that is opening.
  shown.current = useIsFocused()
    ? {rows: recents.documents.slice(), order: recents.reorders}
    : {...shown.current, rows: shown.current.rows.slice(0, ROWS_WHILE_COVERED)};
  const {rows, order} = shown.current;
  return (
    <View style={styles.column}>
      <FlashList
        // A list only repositions its rows, which a screen reader would read in the old order.
        key={order}
        data={rows}
        renderItem={renderRecent}
        keyExtractor={recent => recent.id}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <RecoveredWork />
            {header}
            <Label
              type="section"
              role="heading"
              aria-level={2}
              style={styles.heading}>
              Recent
            </Label>
          </>
        }
        ListEmptyComponent={
          is_loaded ? (
            <EmptyState
              icon="document"
              title="No documents yet"
              message="Open a Word file, or send one here from mail or chat. Your files stay on this device."
            />
          ) : null
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  column: {...COLUMN, flex: 1},
  content: {paddingHorizontal: SPACE.large, paddingVertical: SPACE.small},
  heading: {marginTop: SPACE.huge, marginBottom: SPACE.medium},
});
