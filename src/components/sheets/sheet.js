import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {View} from 'react-native';
import ActionSheet, {
  FlatList,
  ScrollView,
  useSheetRef,
} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import {COLUMN, SPACE, themedStyles} from '../../theme';
import IconButton from '../controls/icon_button';
import Dialog from '../feedback/dialog';
import Row from '../layout/row';
import Label from '../text/label';

const SPRING = {damping: 50, stiffness: 620, mass: 1};
const BACKDROP = {'aria-hidden': true, tabIndex: -1};

/**
 * The frame of every bottom sheet. `header` and `footer` stay put while `children` scroll.
 * A `tall` one keeps its height, whatever it holds. A long `list`, given as a FlatList's
 * props, takes the place of `children` unless it is empty.
 */
export default observer(function Sheet({
  title,
  header,
  footer,
  tall,
  list,
  scrollProps,
  children,
  ...props
}) {
  const {dialogs, page} = useStore();
  const styles = useStyles();
  const sheet = useSheetRef();

  useEffect(() => {
    page.tell('blur');
    dialogs.countSheet(1);
    return () => dialogs.countSheet(-1);
  }, [dialogs, page]);

  return (
    <ActionSheet
      gestureEnabled
      disableElevation
      openAnimationConfig={SPRING}
      backdropProps={BACKDROP}
      containerStyle={[styles.sheet, tall && styles.tall]}
      indicatorStyle={styles.handle}
      ExtraOverlayComponent={
        dialogs.current && (
          <Dialog {...dialogs.current} onAnswer={dialogs.answer} />
        )
      }
      {...props}>
      <View aria-hidden={Boolean(dialogs.current)} style={styles.column}>
        <Row style={styles.top}>
          <Label type="heading" role="heading" style={styles.title}>
            {title}
          </Label>
          <IconButton
            icon="close"
            label="Close"
            color="quiet"
            onPress={() => sheet.current.hide()}
          />
        </Row>
        {header}
        {list?.data?.length > 0 ? (
          <FlatList
            initialNumToRender={20}
            contentContainerStyle={styles.content}
            {...list}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrollProps}>
            {children}
          </ScrollView>
        )}
        {footer}
      </View>
    </ActionSheet>
  );
});

const useStyles = themedStyles(colors => ({
  sheet: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.raised,
  },
  tall: {height: '88%'},
  handle: {width: 36, height: 5, backgroundColor: colors.line},
  column: {...COLUMN, flexGrow: 1, flexShrink: 1},
  top: {paddingLeft: SPACE.large, paddingRight: SPACE.tiny},
  title: {flex: 1},
  content: {gap: SPACE.small, padding: SPACE.large, paddingTop: SPACE.small},
}));
