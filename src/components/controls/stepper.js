import {RADIUS, themedStyles} from '../../theme';
import Row from '../layout/row';
import Label from '../text/label';
import IconButton from './icon_button';

/** A value between two buttons. `less` and `more` are each button's props. */
export default function Stepper({value, less, more}) {
  const styles = useStyles();
  return (
    <Row spread style={styles.stepper}>
      <IconButton icon="minus" style={styles.button} {...less} />
      <Label type="title" aria-live="polite">
        {value}
      </Label>
      <IconButton icon="add" style={styles.button} {...more} />
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  stepper: {borderRadius: RADIUS, backgroundColor: colors.card},
  button: {width: 80, height: 56},
}));
