import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import ToolButton from './tool_button';
import ToolDivider from './tool_divider';

/** The buttons for headings and lists, which Word and Markdown files both have. */
export default observer(function StructureTools() {
  const {status, run} = useStore().editor;
  return (
    <>
      {[1, 2, 3].map(level => (
        <ToolButton
          key={level}
          label={`Heading ${level}`}
          glyph={`H${level}`}
          isOn={status.heading === level}
          onPress={() => run('heading', {level})}
        />
      ))}
      <ToolDivider />
      <ToolButton
        label="Bulleted list"
        icon="bulleted_list"
        isOn={status.list === 'bullet'}
        onPress={() => run('list', {kind: 'bullet'})}
      />
      <ToolButton
        label="Numbered list"
        icon="numbered_list"
        isOn={status.list === 'decimal'}
        onPress={() => run('list', {kind: 'decimal'})}
      />
    </>
  );
});
