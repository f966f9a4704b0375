import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {SheetManager} from 'react-native-actions-sheet';
import ConvertBanner from '../../components/editor/convert_banner';
import DocumentSurface from '../../components/editor/document_surface';
import ExportProgress from '../../components/editor/export_progress';
import PinchZoom from '../../components/editor/pinch_zoom';
import {usePageEvent} from '../../components/editor/use_page_event';
import FindBar from '../../components/find/find_bar';
import EditorToolbar from '../../components/keyboard/editor_toolbar';
import Screen from '../../components/layout/screen';
import MarkdownPreview from '../../components/markdown/markdown_preview';
import {useStore} from '../../stores/context';

export default observer(function Editor({navigation}) {
  const {editor, find, saving} = useStore();

  usePreventRemove(editor.may_lose_work, async ({data}) => {
    if (await editor.confirmLeave()) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => editor.close, [editor]);
  usePageEvent('noteTapped', payload => SheetManager.show('note', {payload}));
  usePageEvent('shortcut', name =>
    ({find: find.open, save: saving.save})[name](),
  );

  return (
    <Screen footer={<EditorToolbar />}>
      {find.is_open && <FindBar />}
      <ConvertBanner />
      <PinchZoom>
        <MarkdownPreview>
          <DocumentSurface />
        </MarkdownPreview>
      </PinchZoom>
      <ExportProgress />
    </Screen>
  );
});
