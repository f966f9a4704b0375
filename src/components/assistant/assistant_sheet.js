import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import {SPACE} from '../../theme';
import Sheet from '../sheets/sheet';
import AllowanceLine from './allowance_line';
import ObstacleNotice from './obstacle_notice';
import OnDeviceLine from './on_device_line';
import PanelContent from './panel_content';
import PanelFooter from './panel_footer';
import TabBar from './tab_bar';
import {useScrollToNews} from './use_scroll_to_news';

// On a phone on its side the tabs scroll too, to leave room for answers and the keyboard.
const SHORT_SCREEN = 480;

export default observer(function AssistantSheet() {
  const {assistant, editor} = useStore();
  const {tab, obstacle, latest} = assistant;
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const isChat = tab === 'ask';
  const {id, status} = latest?.request ?? {};
  const scrollProps = useScrollToNews(
    [tab, obstacle, id, status].join(),
    isChat,
  );

  // Another app can hand a file over while the panel is open.
  useEffect(
    () =>
      reaction(
        () => editor.document,
        () => SheetManager.hide('assistant'),
      ),
    [editor],
  );

  const top = (
    <>
      <TabBar />
      {assistant.is_on_device ? (
        <OnDeviceLine />
      ) : (
        <AllowanceLine obstacle={obstacle} />
      )}
    </>
  );
  const notice = (
    <ObstacleNotice
      obstacle={obstacle}
      onUseDevice={assistant.switchToDevice}
    />
  );
  return (
    <Sheet
      tall
      title="AI assistant"
      scrollProps={scrollProps}
      header={!isShort && <View style={styles.header}>{top}</View>}
      footer={<PanelFooter />}>
      {isShort && top}
      {!isChat && notice}
      <PanelContent />
      {isChat && notice}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  header: {gap: SPACE.tiny, paddingHorizontal: SPACE.large},
});
