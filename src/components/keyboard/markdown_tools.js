import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import ToolButton from './tool_button';

export default observer(function MarkdownTools() {
  const {status, run} = useStore().editor;
  const toggle = name => ({
    icon: name,
    isOn: status[name],
    onPress: () => run(name),
  });
  const list = kind => ({
    isOn: status.list === kind,
    onPress: () => run('list', {kind}),
  });
  return (
    <>
      <ToolButton label="Bold" {...toggle('bold')} />
      <ToolButton label="Italic" {...toggle('italic')} />
      <ToolButton label="Link" icon="link" onPress={() => run('link')} />
      {[1, 2, 3].map(level => (
        <ToolButton
          key={level}
          label={`Heading ${level}`}
          glyph={`H${level}`}
          isOn={status.heading === level}
          onPress={() => run('heading', {level})}
        />
      ))}
      <ToolButton
        label="Bulleted list"
        icon="bulleted_list"
        {...list('bullet')}
      />
      <ToolButton
        label="Numbered list"
        icon="numbered_list"
        {...list('decimal')}
      />
      <ToolButton label="Quote" {...toggle('quote')} />
      <ToolButton label="Code" {...toggle('code')} />
      <ToolButton
        label="Insert table"
        icon="table"
        onPress={() => run('insertTable', {rows: 3, columns: 2})}
      />
    </>
  );
});
