import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {SheetProvider} from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import DialogHost from '../components/feedback/dialog_host';
import ErrorBoundary from '../components/feedback/error_boundary';
import '../components/sheets/sheets';
import {useTheme} from '../theme';
import Failure from './failure/Failure';
import MainStack from './stacks/MainStack';

const navigationTheme = ({dark, colors}) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.accent,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.line,
    notification: colors.danger,
  },
});

export default function App({navigator}) {
  const theme = useTheme();
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary Fallback={Failure}>
          <NavigationContainer
            ref={navigator.ref}
            onReady={navigator.onReady}
            documentTitle={{enabled: false}}
            theme={useMemo(() => navigationTheme(theme), [theme])}>
            <DialogHost>
              <SheetProvider>
                <MainStack />
              </SheetProvider>
            </DialogHost>
          </NavigationContainer>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
