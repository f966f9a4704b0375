import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {SPACE, themedStyles} from '../../theme';
import Button from '../controls/button';
import Label from '../text/label';

export default function Dialog({title, message, choices, onAnswer}) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onAnswer()}
        style={StyleSheet.absoluteFill}
      />
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Label type="title" role="heading">
            {title}
          </Label>
          <Label color="quiet" style={styles.message}>
            {message}
          </Label>
          {choices.map(({label, kind, value}) => (
            <Button
              key={label}
              label={label}
              kind={kind}
              onPress={() => onAnswer(value)}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: {
    zIndex: 10,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.huge,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: 20,
    backgroundColor: colors.raised,
  },
  content: {gap: SPACE.small, padding: 20},
  message: {marginBottom: SPACE.medium},
}));
