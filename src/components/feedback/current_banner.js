import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import TopBanner from './top_banner';

export default observer(function CurrentBanner() {
  const {current, dismiss} = useStore().banner;
  return current && <TopBanner {...current} onDismiss={dismiss} />;
});
