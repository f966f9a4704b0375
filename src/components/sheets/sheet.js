import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {View} from 'react-native';
import ActionSheet, {
  FlatList,
  ScrollView,
  useSheetRef,
} from 'react-native-actions-sheet';
import {useDevice, useStore} from '../../stores/context';
import {RAISED_RADIUS, SPACE, themedStyles, useTheme} from '../../theme';
import IconButton from '../controls/icon_button';
import Dialog from '../feedback/dialog';
import Row from '../layout/row';
import Rule from '../layout/rule';
import Label from '../text/label';

const SPRING = {damping: 50, stiffness: 620, mass: 1};
const BACKDROP = {'aria-hidden': true, tabIndex: -1};

/**
 * The frame of every bottom sheet. `header` and `footer` stay put while `children` scroll.
 * One with a `height` keeps it, whatever it holds. A long `list`, given as a FlatList's
 * props, takes the place of `children` unless it is empty.
 */
export default observer(function Sheet({
  title,
  header,
  footer,
  height,
  list,
  scrollProps,
  gestureEnabled = true,
  children,
  ...props
}) {
  const {dialogs, page} = useStore();
  const {onBackPress} = useDevice();
  const styles = useStyles();
  const sheet = useSheetRef();

  useEffect(() => {
    page.tell('blur');
    dialogs.countSheet(1);
    return () => dialogs.countSheet(-1);
  }, [dialogs, page]);
  useEffect(
    () => onBackPress(() => sheet.current.hide()),
    [onBackPress, sheet],
  );

  return (
    <ActionSheet
      aria-label={title}
      gestureEnabled={gestureEnabled}
      overlayColor={useTheme().colors.scrim}
      defaultOverlayOpacity={0.8}
      disableElevation
      openAnimationConfig={SPRING}
      backdropProps={BACKDROP}
      containerStyle={[styles.sheet, {height}]}
      indicatorStyle={styles.handle}
      ExtraOverlayComponent={
        dialogs.current && (
          <Dialog {...dialogs.current} onAnswer={dialogs.answer} />
        )
      }
      {...props}>
      <View aria-hidden={Boolean(dialogs.current)} style={styles.column}>
        <Row style={[styles.top, !gestureEnabled && styles.noHandle]}>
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
        {footer && <Rule />}
        {footer}
      </View>
    </ActionSheet>
  );
});

const useStyles = themedStyles(colors => ({
  sheet: {
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: RAISED_RADIUS,
    borderTopRightRadius: RAISED_RADIUS,
    backgroundColor: colors.raised,
  },
  handle: {width: 36, height: 5, backgroundColor: colors.line},
  column: {flexGrow: 1, flexShrink: 1},
  top: {paddingLeft: SPACE.large, paddingRight: SPACE.tiny},
  noHandle: {marginTop: SPACE.medium},
  title: {flex: 1},
  content: {gap: SPACE.small, padding: SPACE.large, paddingTop: SPACE.small},
}));
