import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {version} from '../../../package.json';
import {SPACE} from '../../theme';
import ActionCell from '../cells/action_cell';
import TitledGroup from '../layout/titled_group';
import Label from '../text/label';

export default function About() {
  const navigation = useNavigation();
  return (
    <TitledGroup title="About">
      <ActionCell
        icon="lock"
        label="Privacy"
        trailing="forward"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ActionCell
        icon="code"
        label="Open-source licences"
        trailing="forward"
        onPress={() => navigation.navigate('Licences')}
      />
      <Label type="caption" color="quiet" style={styles.version}>
        Version {version}
      </Label>
    </TitledGroup>
  );
}

const styles = StyleSheet.create({
  version: {marginTop: SPACE.small, textAlign: 'center'},
});
