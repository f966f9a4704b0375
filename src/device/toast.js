import Toast from 'react-native-simple-toast';

export const toast = message => Toast.show(message, Toast.SHORT);
