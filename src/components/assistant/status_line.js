import {StyleSheet} from 'react-native';
import {TARGET} from '../../theme';
import Button from '../controls/button';
import Row from '../layout/row';
import Label from '../text/label';

/** A few quiet words, and at the far end an `action`, which is a Button's props. */
export default function StatusLine({text, action, children}) {
  return (
    <Row wrap spread style={styles.line}>
      <Label type="detail" color="quiet" aria-live="polite">
        {text}
      </Label>
      {action && <Button kind="plain" style={styles.action} {...action} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: TARGET, rowGap: 0, alignContent: 'center'},
  action: {paddingHorizontal: 0, paddingVertical: 0},
});
