import {StyleSheet} from 'react-native';
import Row from '../layout/row';
import Label from '../text/label';

/** An amount of money beside what it is. */
export default function Figure({label, amount, type = 'detail', style}) {
  return (
    <Row accessible wrap spread style={style}>
      <Label type={type}>{label}</Label>
      <Label type={type} style={styles.amount}>
        {amount}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: {flexShrink: 1, marginLeft: 'auto', fontVariant: ['tabular-nums']},
});
