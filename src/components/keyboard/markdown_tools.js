import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import StructureTools from './structure_tools';
import ToolButton from './tool_button';
import ToolDivider from './tool_divider';

export default observer(function MarkdownTools() {
  const {status, run} = useStore().editor;
  const toggle = name => ({
    icon: name,
    isOn: status[name],
    onPress: () => run(name),
  });
  return (
    <>
      <ToolButton label="Bold" {...toggle('bold')} />
      <ToolButton label="Italic" {...toggle('italic')} />
      <ToolButton label="Link" icon="link" onPress={() => run('link')} />
      <ToolDivider />
      <StructureTools />
      <ToolDivider />
      <ToolButton label="Quote" {...toggle('quote')} />
      <ToolButton label="Code" {...toggle('code')} />
      <ToolButton
        label="Insert table"
        icon="table"
        onPress={() => run('insertTable', {rows: 3, columns: 3})}
      />
    </>
  );
});
