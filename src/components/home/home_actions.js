import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useStore} from '../../stores/context';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import Button from '../controls/button';
import TileButton from '../controls/tile_button';
import Grid from '../layout/grid';
import {useRoom} from '../layout/use_room';

const ROOM_FOR_FOUR = 360;

export default function HomeActions() {
  const {opening, scan} = useStore();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      <Button
        kind="primary"
        icon="open_file"
        label="Open file"
        onPress={() => opening.pickFile()}
        style={styles.main}
      />
      <Grid columns={useRoom() < ROOM_FOR_FOUR ? 2 : 4}>
        <TileButton
          style={styles.tile}
          icon="new_document"
          label="New blank"
          onPress={() => opening.openNew()}
        />
        <TileButton
          style={styles.tile}
          icon="templates"
          label="Templates"
          onPress={() => navigation.navigate('Templates')}
        />
        <TileButton
          style={styles.tile}
          icon="scan"
          label="Scan"
          onPress={() => scan.open()}
        />
        <TileButton
          style={styles.tile}
          icon="assistant"
          label="Describe"
          onPress={() => navigation.navigate('Describe')}
        />
      </Grid>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  actions: {gap: SPACE.small},
  main: {paddingVertical: SPACE.large},
  tile: {
    paddingVertical: 14,
    paddingHorizontal: 2,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
}));
