import {observer} from 'mobx-react';
import Button from '../controls/button';
import EntryCard from './entry_card';
import TotalsCard from './totals_card';

export default observer(function RepeatingGroup({draft, group, inputs}) {
  return (
    <>
      {draft.entriesOf(group.key).map((entry, index) => (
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
