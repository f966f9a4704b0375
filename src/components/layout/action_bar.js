import {StyleSheet} from 'react-native';
import {COLUMN, SPACE} from '../../theme';
import Button from '../controls/button';
import Row from './row';

/** The foot of a screen or sheet: `children`, then `actions`, which are Buttons' props or false. */
export default function ActionBar({actions = [], children}) {
  return (
    <Row wrap style={styles.bar}>
      {children}
      {actions.filter(Boolean).map(action => (
        <Button key={action.label} style={styles.button} {...action} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {...COLUMN, paddingHorizontal: SPACE.large, paddingVertical: 10},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.small},
});
