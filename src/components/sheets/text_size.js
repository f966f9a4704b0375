import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import ChoiceChips from '../controls/choice_chips';
import Stepper from '../controls/stepper';
import {useSideways} from '../layout/use_sideways';
import Sheet from './sheet';
import {useSheetCommand} from './use_sheet_command';

const SIZES = [9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 36, 48].map(value => ({
  value,
  label: String(value),
}));
const SMALLEST = 4;
const LARGEST = 144;

export default observer(function TextSizeSheet() {
  const {status, run} = useStore().editor;
  const choose = useSheetCommand();
  const stepBy = step => () =>
    run('format', {key: 'size', value: status.size + step});
  return (
    <Sheet title="Text size" defaultOverlayOpacity={0.2}>
      <Stepper
        value={`${status.size} pt`}
        less={{
          label: 'Smaller text',
          disabled: status.size <= SMALLEST,
          onPress: stepBy(-1),
        }}
        more={{
          label: 'Larger text',
          disabled: status.size >= LARGEST,
          onPress: stepBy(1),
        }}
      />
      <ChoiceChips
        label="Points"
        columns={useSideways() ? 6 : 4}
        options={SIZES}
        value={status.size}
        onChange={value => choose('format', {key: 'size', value})}
      />
    </Sheet>
  );
});
