import {useNavigation} from '@react-navigation/native';
import IconButton from '../controls/icon_button';

export default function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
