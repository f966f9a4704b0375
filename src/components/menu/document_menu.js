import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {useDevice, useStore} from '../../stores/context';
import {TARGET} from '../../theme';
import Icon from '../icon';

const showing = sheet => () => SheetManager.show(sheet);

function sectionsFor({editor, saving, scan, sharing}) {
  const isWord = editor.document.format === 'docx';
  const isEditable = editor.document.format !== 'doc';
  return [
    [
      isEditable && {title: 'Save', onPress: saving.save},
      isEditable && {title: 'Save as', onPress: saving.saveAs},
      {title: 'Share', onPress: sharing.shareDocument},
    ],
    [{title: 'Zoom', onPress: showing('zoom')}],
    [
      isEditable && {title: 'Scan', onPress: scan.open},
      isWord && {title: 'Sign', onPress: showing('signature')},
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
