import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useStore} from '../../stores/context';
import {adOffer} from '../ads/ad_offer';
import Label from '../text/label';
import StatusLine from './status_line';

const LOOK_FOR_MIDNIGHT_MS = 10000;

/** What is left of the day's allowance. While an `obstacle`'s notice makes the offer, this does not. */
export default observer(function AllowanceLine({obstacle}) {
  const {allowance, gate} = useStore();

  useEffect(() => {
    allowance.refresh();
    const timer = setInterval(allowance.refresh, LOOK_FOR_MIDNIGHT_MS);
    return () => clearInterval(timer);
  }, [allowance]);

  const hasNotice = obstacle === 'used_up';
  const offer = adOffer(allowance);
  return (
    gate.is_set_up && (
      <StatusLine
        text={`${allowance.remaining} remaining today`}
        action={!hasNotice && offer}>
        {!hasNotice && !offer && allowance.remaining === 0 && (
          <Label type="detail" color="quiet">
            Resets at midnight
          </Label>
        )}
      </StatusLine>
    )
  );
});
