import {StyleSheet} from 'react-native';
import {SPACE} from '../../theme';
import Button from '../controls/button';
import Card from '../layout/card';
import Row from '../layout/row';
import ChangedText from '../text/changed_text';
import Label from '../text/label';

export default function ChangeCard({
  change: {title, notes, parts},
  onShow,
  onRevert,
}) {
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
            <ChangedText key={index} change={change}>
              {text}
            </ChangedText>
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

const styles = StyleSheet.create({
  card: {paddingBottom: SPACE.tiny},
  actions: {justifyContent: 'flex-end', marginRight: -SPACE.medium},
});
