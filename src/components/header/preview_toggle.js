import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import IconButton from '../controls/icon_button';

export default observer(function PreviewToggle() {
  const {is_available, is_shown, show, hide} = useStore().markdownPreview;
  if (!is_available) {
    return null;
  }
  return is_shown ? (
    <IconButton icon="edit" label="Edit" onPress={hide} />
  ) : (
    <IconButton icon="preview" label="Preview" onPress={show} />
  );
});
