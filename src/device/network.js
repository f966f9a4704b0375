import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise ping Google every minute. This must come before any other use.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Tells `listener` whether there is a connection, now and at each change. */
export const watchConnection = listener =>
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
