import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SPACE, useTheme} from '../../theme';
import Label from '../text/label';

export default function Loading({message, style, children}) {
  return (
    <View style={[styles.loading, style]}>
      <ActivityIndicator
        aria-label={message}
        color={useTheme().colors.accent}
      />
      <Label type="detail" color="quiet">
        {message}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.medium,
    padding: SPACE.huge,
  },
});
