import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDevice, useStore} from '../../stores/context';
import {COLUMN, SPACE, themedStyles} from '../../theme';
import Button from '../controls/button';
import IconButton from '../controls/icon_button';
import TextField from '../controls/text_field';
import ToolButton from '../keyboard/tool_button';
import Row from '../layout/row';
import Label from '../text/label';

const AS_TYPED = {
  bare: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  blurOnSubmit: false,
};

export default observer(function FindBar() {
  const {editor, find} = useStore();
  const {onBackPress} = useDevice();
  const styles = useStyles();
  const hasNone = find.count === 0;
  useEffect(() => onBackPress(find.close), [find, onBackPress]);

  return (
    <View accessibilityRole="search" style={styles.bar}>
      <Row style={styles.row}>
        <TextField
          {...AS_TYPED}
          autoFocus
          label="Find"
          placeholder="Find"
          enterKeyHint="search"
          value={find.query}
          onChangeText={query => find.update({query})}
          onSubmitEditing={() => find.step(1)}
          style={styles.field}
        />
        {Boolean(find.query) && (
          <Label
            type="caption"
            color="quiet"
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
            style={styles.count}>
            {hasNone ? 'No matches' : `${find.index + 1} of ${find.count}`}
          </Label>
        )}
        {!hasNone && (
          <IconButton
            icon="up"
            label="Previous match"
            onPress={() => find.step(-1)}
          />
        )}
        {!hasNone && (
          <IconButton
            icon="down"
            label="Next match"
            onPress={() => find.step(1)}
          />
        )}
        <ToolButton
          label="Match case"
          glyph="Aa"
          isOn={find.match_case}
          onPress={() => find.update({match_case: !find.match_case})}
        />
        <IconButton icon="close" label="Close" onPress={() => find.close()} />
      </Row>
      {editor.document?.format !== 'doc' && (
        <Row wrap style={styles.row}>
          <TextField
            {...AS_TYPED}
            label="Replace with"
            placeholder="Replace with"
            value={find.replacement}
            onChangeText={replacement => find.update({replacement})}
            style={[styles.field, styles.wide]}
          />
          <Button
            kind="plain"
            label="Replace"
            disabled={hasNone}
            onPress={() => find.replace()}
            style={styles.action}
          />
          <Button
            kind="plain"
            label="Replace all"
            disabled={hasNone}
            onPress={() => find.replaceAll()}
            style={styles.action}
          />
        </Row>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {
    gap: 6,
    paddingVertical: SPACE.small,
    paddingLeft: SPACE.medium,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.line,
  },
  row: {...COLUMN, gap: 0},
  field: {flex: 1},
  wide: {minWidth: 120},
  count: {paddingLeft: SPACE.small},
  action: {paddingHorizontal: 10, paddingVertical: SPACE.small},
}));
