import {Image, StyleSheet, View} from 'react-native';
import {useStore} from '../../stores/context';
import {RADIUS, SPACE, themedStyles, useTheme} from '../../theme';
import Tappable from '../controls/tappable';
import Label from '../text/label';
import {TEMPLATE_PICTURES} from './template_pictures';

export default function TemplateTile({template: {id, title}}) {
  const {templates} = useStore();
  const styles = useStyles();
  return (
    <Tappable onPress={() => templates.openForm(id)} style={styles.tile}>
      <View aria-hidden style={styles.desk}>
        <View style={[styles.paper, useTheme().dark && styles.dimmed]}>
          <Image source={TEMPLATE_PICTURES[id]} style={styles.picture} />
        </View>
      </View>
      <Label type="label">{title}</Label>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {gap: SPACE.small, paddingBottom: SPACE.tiny},
  desk: {
    paddingTop: SPACE.medium,
    paddingHorizontal: SPACE.large,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  paper: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderTopLeftRadius: SPACE.tiny,
    borderTopRightRadius: SPACE.tiny,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  dimmed: {opacity: 0.88},
  picture: {width: '100%', height: '100%'},
}));
