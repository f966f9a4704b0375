import {StyleSheet, View} from 'react-native';
import AdProvider from '../../src/api/AdProvider';
import Label from '../../src/components/text/label';

/** A banner of the usual size, and a rewarded ad that is earned at once. */
export default class StandInAdProvider extends AdProvider {
  showBanner() {
    return (
      <View style={styles.banner}>
        <Label type="caption" color="quiet">
          Ad · Test banner
        </Label>
      </View>
    );
  }

  async showRewarded() {
    return 'earned';
  }
}

const styles = StyleSheet.create({
  banner: {height: 50, justifyContent: 'center'},
});
