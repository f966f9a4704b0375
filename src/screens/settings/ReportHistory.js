import {observer} from 'mobx-react';
import EmptyState from '../../components/feedback/empty_state';
import Screen from '../../components/layout/screen';
import ScrollingColumn from '../../components/layout/scrolling_column';
import NoteCard from '../../components/settings/note_card';
import Label from '../../components/text/label';
import {useStore} from '../../stores/context';
import {REPORT_REASONS} from '../../stores/enums/report_reasons';
import {describeMoment} from '../../utils/dates';

export default observer(function ReportHistory() {
  const {records} = useStore().reports;
  return (
    <Screen>
      <ScrollingColumn tabIndex={0}>
        {records.map(({id, reason, note, createdAt, sent}) => (
          <NoteCard
            key={id}
            title={describeMoment(createdAt)}
            text={`Reason: ${REPORT_REASONS[reason]} · ${sent ? 'Sent' : 'Queued'}`}>
            {note && <Label type="detail">{note}</Label>}
          </NoteCard>
        ))}
        {records.length === 0 && (
          <EmptyState
            icon="flag"
            title="No reports yet"
            message="Tap the flag on any AI answer that is wrong or harmful."
          />
        )}
      </ScrollingColumn>
    </Screen>
  );
});
