import {Text} from 'react-native';
import {SPACE, themedStyles} from '../../theme';
import Button from '../controls/button';
import Card from '../layout/card';
import Row from '../layout/row';
import Label from '../text/label';

export default function ChangeCard({
  change: {title, notes, parts},
  onShow,
  onRevert,
}) {
  const styles = useStyles();
  const spoken = parts
    .map(({text, change}) => (change ? ` ${change}: ${text}. ` : text))
    .join('');
  return (
    <Card style={styles.card}>
      <Label type="caption" color="quiet">
        {[title, ...notes].join(' · ')}
      </Label>
      {parts.length > 0 && (
        <Label role="group" aria-label={spoken}>
          {parts.map(({text, change}, index) => (
            <Text key={index} style={styles[change]}>
              {text}
            </Text>
          ))}
        </Label>
      )}
      <Row wrap style={styles.actions}>
        <Button kind="plain" icon="preview" label="Show" onPress={onShow} />
        <Button kind="plain" icon="undo" label="Revert" onPress={onRevert} />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: {paddingBottom: SPACE.tiny},
  actions: {justifyContent: 'flex-end', marginRight: -SPACE.medium},
  added: {
    color: colors.accent,
    backgroundColor: colors.accentSoft,
    textDecorationLine: 'underline',
  },
  removed: {
    color: colors.danger,
    backgroundColor: colors.dangerSoft,
    textDecorationLine: 'line-through',
  },
  formatted: {
    color: colors.warning,
    backgroundColor: colors.warningSoft,
    fontWeight: '600',
  },
}));
