import ActionCell from '../cells/action_cell';
import Sheet from './sheet';
import {useSheetCommand} from './use_sheet_command';

const ADDING = [
  ['Insert row above', 'above', 'addRow', false],
  ['Insert row below', 'below', 'addRow', true],
  ['Insert column before', 'before', 'addColumn', false],
  ['Insert column after', 'after', 'addColumn', true],
];

const REMOVING = [
  ['Delete row', 'removeRow'],
  ['Delete column', 'removeColumn'],
  ['Delete table', 'removeTable'],
];

export default function TableSheet() {
  const run = useSheetCommand();
  return (
    <Sheet title="Table">
      {ADDING.map(([label, icon, command, isAfter]) => (
        <ActionCell
          key={label}
          icon={icon}
          label={label}
          onPress={() => run(command, {isAfter})}
        />
      ))}
      {REMOVING.map(([label, command]) => (
        <ActionCell
          key={label}
          icon="trash"
          color="danger"
          label={label}
          onPress={() => run(command)}
        />
      ))}
    </Sheet>
  );
}
