import {AD_BONUS} from '../../stores/Allowance';

/** A Button's props for the rewarded ad, while there is one to offer. */
export const adOffer = allowance =>
  allowance.can_watch_ad && {
    label: `Watch ad for +${AD_BONUS}`,
    icon: 'play',
    busy: allowance.is_showing_ad,
    onPress: () => allowance.watchAd(),
  };
