import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {SPACE} from '../../theme';
import Button from '../controls/button';
import Row from '../layout/row';
import ActionTile from './action_tile';

export default function HomeActions() {
  const {opening, scan} = useStore();
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <Button
        kind="primary"
        icon="open_file"
        label="Open file"
        onPress={() => opening.pickFile()}
        style={styles.main}
      />
      <Row>
        <ActionTile
          icon="new_document"
          label="New blank"
          onPress={() => opening.openNew()}
        />
        <ActionTile
          icon="templates"
          label="Templates"
          onPress={() => navigation.navigate('Templates')}
        />
        <ActionTile icon="scan" label="Scan" onPress={() => scan.open()} />
        <ActionTile
          icon="assistant"
          label="Describe"
          onPress={() => navigation.navigate('Describe')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {gap: SPACE.small},
  main: {paddingVertical: SPACE.large},
});
