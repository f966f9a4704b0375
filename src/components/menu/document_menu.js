import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useDevice, useStore} from '../../stores/context';
import {TARGET} from '../../theme';
import Icon from '../icon';

export default observer(function DocumentMenu() {
  const {editor, saving, sharing} = useStore();
  const {Menu} = useDevice();
  const sections = [
    [
      {title: 'Save', onPress: saving.save},
      {title: 'Save as', onPress: saving.saveAs},
    ],
    [{title: 'Share', onPress: sharing.shareDocument}],
  ];
  return (
    editor.is_open && (
      <Menu label="More" sections={sections}>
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
