import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStore} from '../../stores/context';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import Banner from '../feedback/banner';
import Label from '../text/label';
import AnswerSource from './answer_source';
import AskAnswer from './ask_answer';
import BriefAnswer from './brief_answer';
import RequestState from './request_state';
import SuggestionList from './suggestion_list';
import {TABS} from './tabs';

const ANSWERS = {
  brief: BriefAnswer,
  ask: AskAnswer,
  rewrite: SuggestionList,
  fix: SuggestionList,
};

export default observer(function ExchangeView({exchange}) {
  const {assistant} = useStore();
  const styles = useStyles();
  const {question, request, answer} = exchange;
  const Answer = ANSWERS[request.action];
  return (
    <View style={styles.exchange}>
      {Boolean(question) && (
        <View style={styles.question}>
          <Label>{question}</Label>
        </View>
      )}
      <RequestState
        request={request}
        working={TABS[request.action].working}
        onRetry={() => assistant.run(exchange)}
      />
      {answer && <AnswerSource request={request} />}
      {answer?.isPartial && (
        <Banner
          tone="warning"
          title={question && 'Answer based on the first part.'}
          message="Only the first 60,000 characters were sent."
        />
      )}
      {answer && <Answer exchange={exchange} />}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  exchange: {gap: SPACE.small, marginBottom: SPACE.small},
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS + SPACE.tiny,
    borderBottomRightRadius: SPACE.tiny,
    backgroundColor: colors.card,
  },
}));
