import NetInfo from '@react-native-community/netinfo';
import {watchConnection} from '../../src/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: listener =>
    [null, true, false].forEach(isConnected =>
      listener({isConnected, isInternetReachable: false}),
    ),
}));

test('NetInfo’s own ping is off', () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test('only a connection that is known to be down counts as offline', () => {
  const heard = [];
  watchConnection(isOnline => heard.push(isOnline));
  expect(heard).toEqual([true, true, false]);
});
