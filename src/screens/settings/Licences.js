import Screen from '../../components/layout/screen';
import LicenceList from '../../components/settings/licence_list';

export default function Licences() {
  return (
    <Screen>
      <LicenceList />
    </Screen>
  );
}
