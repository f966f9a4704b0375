import {createNativeStackNavigator} from '@react-navigation/native-stack';
import BackButton from '../../components/header/back_button';
import DocumentActions from '../../components/header/document_actions';
import DocumentTitle from '../../components/header/document_title';
import SettingsButton from '../../components/header/settings_button';
import {TYPE} from '../../theme';
import Describe from '../describe/Describe';
import Editor from '../editor/Editor';
import Home from '../home/Home';
import Scan from '../scan/Scan';
import Licences from '../settings/Licences';
import Privacy from '../settings/Privacy';
import ReportHistory from '../settings/ReportHistory';
import Settings from '../settings/Settings';
import TemplateForm from '../templates/TemplateForm';
import Templates from '../templates/Templates';

const Stack = createNativeStackNavigator();

const EVERY_SCREEN = {
  headerShadowVisible: false,
  headerBackVisible: false,
  headerLeft: () => <BackButton />,
  headerTitleStyle: {...TYPE.heading, fontFamily: 'System'},
};

const HOME = {
  title: 'Deckle',
  headerLeft: undefined,
  headerRight: () => <SettingsButton />,
  headerTitleStyle: {...TYPE.title, fontFamily: 'System'},
};

const EDITOR = {
  headerShadowVisible: true,
  headerTitle: () => <DocumentTitle />,
  headerRight: () => <DocumentActions />,
};

export default function MainStack() {
  return (
    <Stack.Navigator screenOptions={EVERY_SCREEN}>
      <Stack.Screen name="Home" component={Home} options={HOME} />
      <Stack.Screen name="Editor" component={Editor} options={EDITOR} />
      <Stack.Screen name="Scan" component={Scan} />
      <Stack.Screen name="Describe" component={Describe} />
      <Stack.Screen name="Templates" component={Templates} />
      <Stack.Screen name="TemplateForm" component={TemplateForm} />
      <Stack.Screen name="Settings" component={Settings} />
      <Stack.Screen
        name="ReportHistory"
        component={ReportHistory}
        options={{title: 'Report history'}}
      />
      <Stack.Screen name="Privacy" component={Privacy} />
      <Stack.Screen
        name="Licences"
        component={Licences}
        options={{title: 'Open-source licences'}}
      />
    </Stack.Navigator>
  );
}
