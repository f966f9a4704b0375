import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import DocumentSurface from '../../components/editor/document_surface';
import PinchZoom from '../../components/editor/pinch_zoom';
import EditorToolbar from '../../components/keyboard/editor_toolbar';
import Screen from '../../components/layout/screen';
import {useStore} from '../../stores/context';

export default observer(function Editor({navigation}) {
  const {editor, saving} = useStore();

  usePreventRemove(editor.is_dirty || saving.is_saving, async ({data}) => {
    if (await editor.confirmLeave()) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => editor.close, [editor]);

  return (
    <Screen footer={<EditorToolbar />}>
      <PinchZoom>
        <DocumentSurface />
      </PinchZoom>
    </Screen>
  );
});
