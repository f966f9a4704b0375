import {observer} from 'mobx-react';
import {Image, View} from 'react-native';
import {useStore} from '../../stores/context';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import Button from '../controls/button';
import Icon from '../icon';
import Row from '../layout/row';
import Label from '../text/label';

export default observer(function PhotoField({field}) {
  const {data_url: uri, error, pick, remove, refuse} = useStore().formPhoto;
  const styles = useStyles();
  return (
    <>
      <Label type="label">{field.label}</Label>
      <Row style={styles.row}>
        {uri ? (
          <Image
            accessible
            aria-label="Your photo"
            source={{uri}}
            resizeMethod="resize"
            onError={refuse}
            style={styles.frame}
          />
        ) : (
          <View style={styles.frame}>
            <Icon name="image" size={28} color="quiet" />
          </View>
        )}
        <View style={styles.buttons}>
          <Button
            label={uri ? 'Change photo' : 'Add photo'}
            onPress={() => pick()}
          />
          {uri && (
            <Button
              kind="plain"
              label="Remove photo"
              onPress={() => remove()}
            />
          )}
        </View>
      </Row>
      {error && (
        <Label type="caption" color="danger" role="alert">
          {error}
        </Label>
      )}
    </>
  );
});

const useStyles = themedStyles(colors => ({
  row: {gap: SPACE.large},
  frame: {
    width: 84,
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  buttons: {flexShrink: 1, gap: SPACE.tiny},
}));
