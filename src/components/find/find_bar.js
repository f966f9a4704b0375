import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useDevice, useStore} from '../../stores/context';
import {COLUMN, SPACE, themedStyles} from '../../theme';
import ToolButton from '../controls/tool_button';
import Row from '../layout/row';
import Rule from '../layout/rule';
import Label from '../text/label';
import FindField from './find_field';
import ReplaceRow from './replace_row';

export default observer(function FindBar() {
  const {editor, find} = useStore();
  const {onBackPress} = useDevice();
  const styles = useStyles();
  const hasNone = find.count === 0;
  useEffect(() => onBackPress(find.close), [find, onBackPress]);

  return (
    <View accessibilityRole="search">
      <View style={styles.bar}>
        <Row tight>
          <View style={styles.field}>
            <FindField
              autoFocus
              label="Find"
              enterKeyHint="search"
              value={find.query}
              onChangeText={query => find.update({query})}
              onSubmitEditing={() => find.step(1)}
            />
            {Boolean(find.query) && (
              <Label
                type="tag"
                color="onAccent"
                aria-live="polite"
                maxFontSizeMultiplier={1.3}
                style={styles.count}>
                {hasNone ? 'No matches' : `${find.index + 1} of ${find.count}`}
              </Label>
            )}
          </View>
          <ToolButton
            icon="up"
            label="Previous match"
            disabled={hasNone}
            onPress={() => find.step(-1)}
          />
          <ToolButton
            icon="down"
            label="Next match"
            disabled={hasNone}
            onPress={() => find.step(1)}
          />
          <ToolButton
            icon="match_case"
            label="Match case"
            isOn={find.match_case}
            onPress={() => find.update({match_case: !find.match_case})}
          />
          <ToolButton icon="close" label="Close" onPress={() => find.close()} />
        </Row>
        {editor.document?.format !== 'doc' && <ReplaceRow />}
      </View>
      <Rule />
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {
    ...COLUMN,
    gap: 6,
    paddingTop: SPACE.medium,
    paddingBottom: SPACE.small,
    paddingLeft: SPACE.medium,
  },
  field: {flex: 1},
  // On the field's border, which leaves the whole field for the query on a narrow phone.
  count: {
    position: 'absolute',
    top: -9,
    right: SPACE.medium,
    paddingHorizontal: SPACE.small,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
