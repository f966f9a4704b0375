import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useStore} from '../../stores/context';
import {SPACE, TARGET} from '../../theme';
import Button from '../controls/button';
import Row from '../layout/row';
import FindField from './find_field';

export default observer(function ReplaceRow() {
  const {find} = useStore();
  const button = {
    kind: 'plain',
    disabled: find.count === 0,
    style: styles.button,
  };
  return (
    <Row wrap tight>
      <FindField
        label="Replace with"
        value={find.replacement}
        onChangeText={replacement => find.update({replacement})}
        style={styles.field}
      />
      <Row wrap tight style={styles.buttons}>
        <Button label="Replace" onPress={() => find.replace()} {...button} />
        <Button
          label="Replace all"
          onPress={() => find.replaceAll()}
          {...button}
        />
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  field: {flex: 1, minWidth: 120, maxWidth: '96%'},
  // As wide as the four buttons above, so that the two fields line up.
  buttons: {flexShrink: 1, minWidth: 4 * TARGET},
  button: {
    flexGrow: 1,
    paddingHorizontal: SPACE.small,
    paddingVertical: SPACE.small,
  },
});
