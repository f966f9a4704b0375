import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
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

export default observer(function AssistantSheet() {
  const {assistant} = useStore();
  const {tab, obstacle, latest} = assistant;
  const isChat = tab === 'ask';
  const {id, status} = latest?.request ?? {};
  const scrollProps = useScrollToNews(
    [tab, obstacle, id, status].join(),
    isChat,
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
      header={
        <View style={styles.header}>
          <TabBar />
          {assistant.is_on_device ? (
            <OnDeviceLine />
          ) : (
            <AllowanceLine obstacle={obstacle} />
          )}
        </View>
      }
      footer={<PanelFooter />}>
      {!isChat && notice}
      <PanelContent />
      {isChat && notice}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  header: {gap: SPACE.tiny, paddingHorizontal: SPACE.large},
});
