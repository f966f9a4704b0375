import {Image, StyleSheet} from 'react-native';
import {SPACE} from '../../theme';
import Icon from '../icon';
import Card from '../layout/card';
import Label from '../text/label';

/** A picture that the file itself holds. Any other is only named: nothing is fetched. */
export default function PreviewImage({src, alt}) {
  return src.startsWith('data:image/') ? (
    <Image
      source={{uri: src}}
      alt={alt}
      resizeMode="contain"
      style={styles.image}
    />
  ) : (
    <Card style={styles.absent}>
      <Icon name="image" size={20} color="quiet" />
      <Label type="detail" color="quiet" style={styles.words}>
        {alt ? `${alt} (picture not loaded)` : 'Picture not loaded'}
      </Label>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: {width: '100%', aspectRatio: 4 / 3},
  absent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    padding: SPACE.medium,
    marginVertical: SPACE.tiny,
  },
  words: {flex: 1},
});
