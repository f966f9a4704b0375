import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import {LEAST_ZOOM, MOST_ZOOM} from '../../stores/Zoom';
import ChoiceChips from '../controls/choice_chips';
import Stepper from '../controls/stepper';
import {useSideways} from '../layout/use_sideways';
import Sheet from './sheet';

const STEP = 10;
const PRESETS = [50, 100, 150, 200, 250, 300].map(value => ({
  value,
  label: `${value}%`,
}));

export default observer(function ZoomSheet() {
  const {percent, set} = useStore().zoom;
  return (
    <Sheet title="Zoom" defaultOverlayOpacity={0.2}>
      <Stepper
        value={`${percent}%`}
        less={{
          label: 'Zoom out',
          disabled: percent <= LEAST_ZOOM,
          onPress: () => set(percent - STEP),
        }}
        more={{
          label: 'Zoom in',
          disabled: percent >= MOST_ZOOM,
          onPress: () => set(percent + STEP),
        }}
      />
      <ChoiceChips
        label="Zoom"
        columns={useSideways() ? 6 : 3}
        options={PRESETS}
        value={percent}
        onChange={set}
      />
    </Sheet>
  );
});
