import AppScreen from './screens/App';
import {createNavigator} from './screens/navigator';
import {StoreProvider} from './stores/context';
import Root from './stores/Root';

/** Builds the app on the `device`, `ai` and `ads` that an entry hands in. */
export function createApp(services) {
  const navigator = createNavigator();
  const store = Root.create({}, {...services, navigator});
  store.start();

  const App = () => (
    <StoreProvider value={store}>
      <AppScreen navigator={navigator} />
    </StoreProvider>
  );
  return {App, navigator};
}
