import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../theme';
import Label from '../text/label';

export default function TitledGroup({title, children}) {
  return (
    <View style={styles.group}>
      <Label type="label" color="quiet" role="heading" aria-level={2}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACE.small, marginBottom: SPACE.small},
});
