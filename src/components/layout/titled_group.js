import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../theme';
import Label from '../text/label';

/** Related things under a heading. A `major` group is one of a screen's main parts. */
export default function TitledGroup({title, major, children}) {
  return (
    <View style={[styles.group, major && styles.major]}>
      <Label
        type={major ? 'section' : 'label'}
        color={major ? 'text' : 'quiet'}
        role="heading"
        aria-level={2}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACE.small, marginBottom: SPACE.small},
  major: {gap: SPACE.medium, marginBottom: SPACE.medium},
});
