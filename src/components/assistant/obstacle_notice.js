import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import {adOffer} from '../ads/ad_offer';
import Banner from '../feedback/banner';

const NOTICES = {
  not_set_up: {
    icon: 'cloud',
    title: 'The cloud assistant is not set up',
    message: 'This version of Deckle has no AI service to ask.',
  },
  offline: {
    icon: 'offline',
    title: 'Needs internet',
    message: 'Connect, then try again. Nothing was sent.',
  },
  held: {
    title: 'Today’s last request is running',
    message: 'Wait for its answer, or cancel it.',
  },
  used_up: {title: 'No requests left today', message: 'Resets at midnight'},
};

/** Says what stopped a cloud call, and offers the ways on. */
export default observer(function ObstacleNotice({obstacle, onUseDevice}) {
  const {allowance} = useStore();
  const actions = [
    obstacle === 'used_up' && adOffer(allowance),
    onUseDevice && {label: 'Use on-device only', onPress: () => onUseDevice()},
  ];
  return obstacle in NOTICES ? (
    <Banner {...NOTICES[obstacle]} actions={actions.filter(Boolean)} />
  ) : null;
});
