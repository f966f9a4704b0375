import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import ActionBar from '../layout/action_bar';

export default observer(function ReviewActions() {
  const {editor, scan} = useStore();
  const disabled = !scan.has_text || scan.is_finishing;
  return (
    <ActionBar
      actions={[
        {icon: 'add', label: 'Add page', onPress: () => scan.addPage()},
        {
          kind: editor.is_open ? 'soft' : 'primary',
          label: 'Create document',
          disabled,
          onPress: () => scan.createDocument(),
        },
        editor.is_open && {
          kind: 'primary',
          label: 'Insert into document',
          disabled,
          onPress: () => scan.insert(),
        },
      ]}
    />
  );
});
