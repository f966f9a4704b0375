import {StyleSheet} from 'react-native';
import Row from '../layout/row';
import Label from './label';

/** An amount or a count beside what it is. */
export default function Figure({label, amount, type = 'detail'}) {
  return (
    <Row accessible wrap>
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
