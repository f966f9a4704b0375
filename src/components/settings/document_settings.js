import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import {PAGE_SIZES} from '../../stores/Settings';
import ActionCell from '../cells/action_cell';
import ChoiceChips from '../controls/choice_chips';
import TitledGroup from '../layout/titled_group';

const SIZES = PAGE_SIZES.map(size => ({label: size, value: size}));

export default observer(function DocumentSettings() {
  const {settings} = useStore();
  return (
    <>
      <TitledGroup title="Export page size">
        <ChoiceChips
          label="Export page size"
          options={SIZES}
          value={settings.pageSize}
          onChange={pageSize => settings.update({pageSize})}
        />
      </TitledGroup>
      <TitledGroup title="History">
        <ActionCell
          icon="trash"
          color="danger"
          label="Clear recents"
          onPress={() => settings.clearRecents()}
        />
      </TitledGroup>
    </>
  );
});
