import {View} from 'react-native';
import {SPACE, themedStyles} from '../../theme';
import Button from '../controls/button';
import Icon from '../icon';
import Label from '../text/label';

/** Says why there is nothing to show, and what to do next. `action` is a Button's props. */
export default function EmptyState({icon, title, message, action}) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} color="quiet" />
      </View>
      <Label type="heading" style={styles.words}>
        {title}
      </Label>
      <Label type="detail" color="quiet" style={styles.words}>
        {message}
      </Label>
      {action && <Button kind="primary" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  state: {
    alignItems: 'center',
    gap: SPACE.small,
    paddingVertical: 32,
    paddingHorizontal: SPACE.large,
  },
  disc: {
    padding: 18,
    marginBottom: SPACE.tiny,
    borderRadius: 32,
    backgroundColor: colors.card,
  },
  words: {maxWidth: 320, textAlign: 'center'},
  action: {marginTop: SPACE.small},
}));
