import Licences from '../settings/Licences';
import Privacy from '../settings/Privacy';
import ReportHistory from '../settings/ReportHistory';
import Settings from '../settings/Settings';

const SCREENS = [
  ['Settings', Settings, 'Settings'],
  ['ReportHistory', ReportHistory, 'Report history'],
  ['Privacy', Privacy, 'Privacy'],
  ['Licences', Licences, 'Open-source licences'],
];

/** Settings and the pages behind it, as screens of `Stack`. */
export const settingsScreens = Stack =>
  SCREENS.map(([name, component, title]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      options={{title}}
    />
  ));
