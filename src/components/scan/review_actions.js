import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useStore} from '../../stores/context';
import {COLUMN, SPACE} from '../../theme';
import Button from '../controls/button';
import Row from '../layout/row';

export default observer(function ReviewActions() {
  const {editor, scan} = useStore();
  const ending = {
    disabled: !scan.has_text || scan.is_finishing,
    style: styles.action,
  };
  return (
    <Row wrap style={styles.actions}>
      <Button
        icon="add"
        label="Add page"
        onPress={() => scan.addPage()}
        style={styles.action}
      />
      <Button
        kind={editor.is_open ? 'soft' : 'primary'}
        label="Create document"
        onPress={() => scan.createDocument()}
        {...ending}
      />
      {editor.is_open && (
        <Button
          kind="primary"
          label="Insert into document"
          onPress={() => scan.insert()}
          {...ending}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  actions: {
    ...COLUMN,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
  },
  action: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.medium},
});
