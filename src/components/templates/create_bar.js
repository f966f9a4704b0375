import {observer} from 'mobx-react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {COLUMN, SPACE} from '../../theme';
import Button from '../controls/button';
import Row from '../layout/row';
import Label from '../text/label';

/** Rides on the keyboard, so that an invoice's total stays in sight while its lines are typed. */
export default observer(function CreateBar({draft, inputs}) {
  const {templates} = useStore();
  const total = draft.figures?.total;

  function create() {
    if (draft.first_wrong_input) {
      inputs.reveal(draft.first_wrong_input);
    } else {
      Keyboard.dismiss();
    }
    templates.create(draft);
  }

  return (
    <Row style={styles.bar}>
      {total && (
        <View accessible style={styles.total}>
          <Label type="caption" color="quiet">
            {total.label}
          </Label>
          <Label type="heading">{total.amount}</Label>
        </View>
      )}
      <Button
        kind="primary"
        label="Create"
        busy={templates.is_creating}
        onPress={create}
        style={styles.button}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: {
    ...COLUMN,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
  },
  total: {flex: 1},
  button: {flex: 1},
});
