import {StyleSheet} from 'react-native';
import Icon from '../icon';
import Tappable from './tappable';

export default function IconButton({
  icon,
  label,
  color,
  size,
  style,
  ...props
}) {
  return (
    <Tappable aria-label={label} style={[styles.centred, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  centred: {alignItems: 'center', justifyContent: 'center'},
});
