import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {AD_BONUS, ADS_A_DAY, DAILY_BASE} from '../../stores/Allowance';
import {useStore} from '../../stores/context';
import {describeMoment} from '../../utils/dates';
import AllowanceLine from '../assistant/allowance_line';
import ObstacleNotice from '../assistant/obstacle_notice';
import ActionCell from '../cells/action_cell';
import Button from '../controls/button';
import TitledGroup from '../layout/titled_group';
import NoteCard from './note_card';

const Consent = observer(() => {
  const {gate, settings} = useStore();
  const {aiConsent, consentAt} = settings;
  const since = consentAt ? ` (${describeMoment(consentAt)})` : '';
  return aiConsent ? (
    <NoteCard
      title="AI consent"
      text={`Given${since}. Text goes to the cloud only when you tap an AI action.`}>
      <Button
        kind="danger"
        label="Revoke consent"
        onPress={() => gate.revokeConsent()}
      />
    </NoteCard>
  ) : (
    <NoteCard
      title="AI consent"
      text="Not given. Deckle will ask before any text goes to the cloud."
    />
  );
});

export default function AssistantSettings() {
  const {allowance, gate} = useStore();
  const navigation = useNavigation();
  const ads = allowance.has_ads
    ? ` Each ad adds ${AD_BONUS}, up to ${ADS_A_DAY} ads a day.`
    : '';
  return (
    <TitledGroup title="Assistant">
      {gate.is_set_up ? (
        <>
          <Consent />
          <NoteCard
            title="Daily allowance"
            text={`${DAILY_BASE} free requests a day. Those that fail don’t count.${ads}`}>
            <AllowanceLine />
          </NoteCard>
        </>
      ) : (
        <ObstacleNotice obstacle="not_set_up" />
      )}
      <ActionCell
        icon="flag"
        label="Report history"
        trailing="forward"
        onPress={() => navigation.navigate('ReportHistory')}
      />
    </TitledGroup>
  );
}
