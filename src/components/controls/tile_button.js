import {StyleSheet} from 'react-native';
import Icon from '../icon';
import Label from '../text/label';
import Tappable from './tappable';

/** A button whose icon stands over its label. */
export default function TileButton({icon, label, style, ...props}) {
  return (
    <Tappable style={[styles.tile, style]} {...props}>
      <Icon name={icon} size={24} color="accent" />
      <Label type="tag" style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', gap: 6},
  label: {textAlign: 'center'},
});
