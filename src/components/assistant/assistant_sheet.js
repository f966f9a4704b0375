import {observer} from 'mobx-react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from '../../stores/context';
import {SPACE} from '../../theme';
import {SHORT_SCREEN} from '../layout/use_sideways';
import Sheet from '../sheets/sheet';
import AllowanceLine from './allowance_line';
import ObstacleNotice from './obstacle_notice';
import OnDeviceLine from './on_device_line';
import PanelContent from './panel_content';
import PanelFooter from './panel_footer';
import TabBar from './tab_bar';
import {useScrollToNews} from './use_scroll_to_news';

export default observer(function AssistantSheet() {
  const {assistant} = useStore();
  const {tab, obstacle, latest} = assistant;
  const {height, fontScale} = useWindowDimensions();
  // On a phone on its side, or with large text, the tabs scroll too, to leave room for answers.
  const isShort = height / fontScale < SHORT_SCREEN;
  const canRun = !assistant.needs_converting && !assistant.needs_cloud;
  const isChat = tab === 'ask';
  const {id, status} = latest?.request ?? {};
  const scrollProps = useScrollToNews(
    [tab, obstacle, id, status].join(),
    isChat,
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
      height={isShort ? '100%' : '88%'}
      title="AI assistant"
      scrollProps={scrollProps}
      header={!isShort && <View style={styles.header}>{top}</View>}
      footer={canRun && <PanelFooter />}>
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
