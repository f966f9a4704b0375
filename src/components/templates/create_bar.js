import {observer} from 'mobx-react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import ActionBar from '../layout/action_bar';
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

  const busy = templates.is_creating;
  return (
    <ActionBar
      actions={[{kind: 'primary', label: 'Create', busy, onPress: create}]}>
      {total && (
        <View accessible style={styles.total}>
          <Label type="caption" color="quiet">
            {total.label}
          </Label>
          <Label type="heading">{total.amount}</Label>
        </View>
      )}
    </ActionBar>
  );
});

const styles = StyleSheet.create({total: {minWidth: '48%'}});
