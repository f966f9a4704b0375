import Screen from '../../components/layout/screen';
import ScrollingColumn from '../../components/layout/scrolling_column';
import About from '../../components/settings/about';
import AssistantSettings from '../../components/settings/assistant_settings';
import DocumentSettings from '../../components/settings/document_settings';

export default function Settings() {
  return (
    <Screen>
      <ScrollingColumn>
        <AssistantSettings />
        <DocumentSettings />
        <About />
      </ScrollingColumn>
    </Screen>
  );
}
