import {useNavigation} from '@react-navigation/native';
import IconButton from '../controls/icon_button';

export default function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon="back" label="Back" onPress={() => navigation.goBack()} />
  );
}
