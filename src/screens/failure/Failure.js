import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import EmptyState from '../../components/feedback/empty_state';
import Label from '../../components/text/label';
import {useStore} from '../../stores/context';
import {SPACE, themedStyles} from '../../theme';

/** Takes the place of every screen. The Editor closes as it goes, and leaves its edits for Home to offer. */
export default function Failure({error, onRetry}) {
  const {banner, dialogs} = useStore();
  const styles = useStyles();

  function restart() {
    // They speak of screens that are gone, and one of them may be what failed.
    banner.dismiss();
    dialogs.waiting.forEach(() => dialogs.answer());
    onRetry();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert"
          title="Something went wrong"
          message="Your files are safe. If a document had unsaved changes, you can restore them on Home."
          action={{label: 'Back to Home', onPress: restart}}
        />
        <Label
          selectable
          type="caption"
          color="quiet"
          numberOfLines={3}
          style={styles.cause}>
          {String(error)}
        </Label>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  content: {flexGrow: 1, justifyContent: 'center', padding: SPACE.large},
  cause: {textAlign: 'center'},
}));
