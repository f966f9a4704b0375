import Screen from '../../components/layout/screen';
import ScrollingColumn from '../../components/layout/scrolling_column';
import TitledGroup from '../../components/layout/titled_group';
import NoteCard from '../../components/settings/note_card';
import {privacyNotes} from '../../components/settings/privacy_notes';
import {useStore} from '../../stores/context';

export default function Privacy() {
  const groups = privacyNotes({hasAds: useStore().allowance.has_ads});
  return (
    <Screen>
      <ScrollingColumn tabIndex={0}>
        {Object.entries(groups).map(([title, notes]) => (
          <TitledGroup key={title} title={title}>
            {notes.map(note => (
              <NoteCard key={note.title} {...note} />
            ))}
          </TitledGroup>
        ))}
      </ScrollingColumn>
    </Screen>
  );
}
