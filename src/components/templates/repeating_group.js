import {observer} from 'mobx-react';
import {useGradually} from '../../utils/use_gradually';
import Button from '../controls/button';
import EntryCard from './entry_card';
import TotalsCard from './totals_card';

const ENTRIES_AT_A_TIME = 4;

export default observer(function RepeatingGroup({draft, group, inputs}) {
  const entries = useGradually(draft.entriesOf(group.key), ENTRIES_AT_A_TIME);
  return (
    <>
      {entries.map((entry, index) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          group={group}
          number={index + 1}
          inputs={inputs}
        />
      ))}
      <Button
        icon="add"
        label={`Add ${group.label.toLowerCase()}`}
        onPress={() => draft.addEntry(group)}
      />
      {group.figure && <TotalsCard draft={draft} />}
    </>
  );
});
