import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useDevice, useStore} from '../../stores/context';
import {TARGET} from '../../theme';
import Icon from '../icon';
import {showing} from '../sheets/showing';

function sectionsFor({editor, exporting, find, saving, scan, sharing}) {
  const {format} = editor.document;
  const isEditable = format !== 'doc';
  return [
    [
      isEditable && {title: 'Save', onPress: saving.save},
      isEditable && {title: 'Save as', onPress: saving.saveAs},
      {title: 'Export PDF', onPress: exporting.exportPdf},
      {title: 'Share', onPress: sharing.shareDocument},
    ],
    [
      {title: isEditable ? 'Find and replace' : 'Find', onPress: find.open},
      isEditable && {title: 'Review changes', onPress: showing('review')},
      format !== 'txt' && {title: 'Outline', onPress: showing('outline')},
      format.startsWith('doc') && {
        title: 'Headers and footers',
        onPress: showing('headers-and-footers'),
      },
      {title: 'Word count', onPress: showing('word-count')},
      {title: 'Zoom', onPress: showing('zoom')},
    ],
    [
      isEditable && {title: 'Scan', onPress: scan.open},
      format === 'docx' && {title: 'Sign', onPress: showing('signature')},
    ],
  ]
    .map(items => items.filter(Boolean))
    .filter(items => items.length > 0);
}

export default observer(function DocumentMenu() {
  const store = useStore();
  const {Menu} = useDevice();
  return (
    store.editor.is_open && (
      <Menu label="More" sections={sectionsFor(store)}>
        <View style={styles.target}>
          <Icon name="more" />
        </View>
      </Menu>
    )
  );
});

const styles = StyleSheet.create({
  target: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
