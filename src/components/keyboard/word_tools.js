import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import StructureTools from './structure_tools';
import ToolButton from './tool_button';
import ToolDivider from './tool_divider';

const ALIGNMENTS = [
  ['start', 'Align left', 'align_left'],
  ['center', 'Align centre', 'align_center'],
  ['end', 'Align right', 'align_right'],
  ['justify', 'Justify', 'align_justify'],
];

const showing = sheet => () => SheetManager.show(sheet);

export default observer(function WordTools() {
  const {editor, links, pictures} = useStore();
  const {status} = editor;
  const running = (command, options) => () => editor.run(command, options);
  return (
    <>
      <ToolButton
        label="Bold"
        icon="bold"
        isOn={status.bold}
        onPress={running('bold')}
      />
      <ToolButton
        label="Italic"
        icon="italic"
        isOn={status.italic}
        onPress={running('italic')}
      />
      <ToolButton
        label="Underline"
        icon="underline"
        isOn={status.underline}
        onPress={running('underline')}
      />
      <ToolButton
        label="Text colour"
        icon="text_color"
        onPress={showing('text-color')}>
        {Boolean(status.color) && (
          <View style={[styles.ink, {backgroundColor: `#${status.color}`}]} />
        )}
      </ToolButton>
      <ToolDivider />
      <StructureTools />
      <ToolButton
        label="Decrease indent"
        icon="outdent"
        onPress={running('outdent')}
      />
      <ToolButton
        label="Increase indent"
        icon="indent"
        onPress={running('indent')}
      />
      <ToolDivider />
      <ToolButton
        label="Insert table"
        icon="table"
        onPress={running('insertTable', {rows: 3, columns: 3})}
      />
      <ToolButton
        label="Insert image"
        icon="image"
        onPress={() => pictures.insertFromLibrary()}
      />
      <ToolButton
        label="Link"
        icon="link"
        isOn={Boolean(status.link)}
        onPress={async () =>
          SheetManager.show('link', {payload: await links.draft()})
        }
      />
      <ToolDivider />
      <ToolButton
        label="Text size"
        icon="text_size"
        onPress={showing('text-size')}
      />
      <ToolButton
        label="Highlight"
        icon="highlight"
        isOn={Boolean(status.highlight)}
        onPress={showing('highlight')}
      />
      <ToolButton
        label="Clear formatting"
        icon="clear_format"
        onPress={running('clearFormatting')}
      />
      <ToolDivider />
      {ALIGNMENTS.map(([alignment, label, icon]) => (
        <ToolButton
          key={alignment}
          label={label}
          icon={icon}
          isOn={status.alignment === alignment}
          onPress={running('align', {alignment})}
        />
      ))}
      <ToolDivider />
      <ToolButton
        label="Line break"
        icon="line_break"
        onPress={running('lineBreak')}
      />
      <ToolButton
        label="Page break"
        icon="page_break"
        onPress={running('pageBreak')}
      />
    </>
  );
});

const styles = StyleSheet.create({
  ink: {position: 'absolute', bottom: 8, width: 18, height: 4, borderRadius: 2},
});
