import {useState} from 'react';
import {useStore} from '../../stores/context';
import {REPORT_REASONS} from '../../stores/enums/report_reasons';
import Button from '../controls/button';
import ChoiceChips from '../controls/choice_chips';
import TextField from '../controls/text_field';
import TitledGroup from '../layout/titled_group';
import StatusLine from './status_line';

const REASONS = Object.entries(REPORT_REASONS).map(([value, label]) => ({
  value,
  label,
}));

/** Confirms a report, and lets a reason and a note follow it. */
export default function ReportDetails({request}) {
  const {reports} = useStore();
  const [step, setStep] = useState('offered');
  const [reason, setReason] = useState('wrong');
  const [note, setNote] = useState('');

  function send() {
    reports.file(request, {reason, note});
    setStep('sent');
  }

  if (step !== 'writing') {
    const add = {label: 'Add a reason', onPress: () => setStep('writing')};
    return (
      <StatusLine
        text="Reported. Thank you."
        action={step === 'offered' && add}
      />
    );
  }
  return (
    <TitledGroup title="What is the matter with this answer?">
      <ChoiceChips
        label="Reason"
        options={REASONS}
        value={reason}
        onChange={setReason}
      />
      <TextField
        label="Note"
        hint="Optional. None of the document goes with it."
        maxLength={1000}
        value={note}
        onChangeText={setNote}
      />
      <Button label="Send reason" onPress={send} />
    </TitledGroup>
  );
}
