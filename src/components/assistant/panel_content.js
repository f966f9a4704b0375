import {observer} from 'mobx-react';
import {SheetManager} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';
import EmptyState from '../feedback/empty_state';
import ExchangeView from './exchange_view';
import RewriteOptions from './rewrite_options';
import {TABS} from './tabs';

export default observer(function PanelContent() {
  const {assistant, converting} = useStore();
  const {icon, title, about} = TABS[assistant.tab];

  if (assistant.needs_converting) {
    // iOS cannot present the save picker while the sheet is still on its way out.
    const convert = () =>
      SheetManager.hide('assistant').then(() => converting.convert());
    return (
      <EmptyState
        icon="lock"
        title="A .doc file can’t be changed"
        message="Make an editable copy first. The original stays as it is."
        action={{label: 'Convert', onPress: convert}}
      />
    );
  }
  if (assistant.needs_cloud) {
    return (
      <EmptyState
        icon="cloud"
        title="Rewriting needs the cloud"
        message="The other three tabs work without it."
      />
    );
  }
  return (
    <>
      {assistant.tab === 'rewrite' && <RewriteOptions />}
      {assistant.shown.map(exchange => (
        <ExchangeView key={exchange.request.id} exchange={exchange} />
      ))}
      {!assistant.latest && !assistant.obstacle && (
        <EmptyState icon={icon} title={title} message={about} />
      )}
    </>
  );
});
