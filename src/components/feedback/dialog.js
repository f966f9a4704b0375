import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {RAISED_RADIUS, SPACE, themedStyles} from '../../theme';
import Button from '../controls/button';
import {useSideways} from '../layout/use_sideways';
import Label from '../text/label';

export default function Dialog({title, message, choices, onAnswer}) {
  const styles = useStyles();
  const isSideways = useSideways();
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onAnswer()}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, isSideways && styles.wide]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Label type="title" role="heading">
            {title}
          </Label>
          <Label color="quiet" style={styles.message}>
            {message}
          </Label>
          <View style={[styles.choices, isSideways && styles.inRow]}>
            {choices.map(({label, kind, value}) => (
              <Button
                key={label}
                label={label}
                kind={kind}
                onPress={() => onAnswer(value)}
                style={styles.choice}
              />
            ))}
          </View>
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
    maxHeight: '92%',
    borderRadius: RAISED_RADIUS,
    backgroundColor: colors.raised,
  },
  wide: {maxWidth: 560},
  content: {gap: SPACE.small, padding: 20},
  message: {marginBottom: SPACE.medium},
  choices: {gap: SPACE.small},
  inRow: {flexDirection: 'row-reverse', flexWrap: 'wrap'},
  choice: {flexGrow: 1},
}));
