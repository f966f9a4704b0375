import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import {RADIUS, SPACE, themedStyles} from '../../theme';
import IconButton from '../controls/icon_button';
import Icon from '../icon';
import Row from '../layout/row';
import Label from '../text/label';
import ReportDetails from './report_details';
import {TABS} from './tabs';

/** What heads every answer: a badge for where it was made, and the flag that reports it. */
export default observer(function AnswerSource({request}) {
  const {reports} = useStore();
  const styles = useStyles();
  const {action, usedCloud} = request;
  const isReported = Boolean(reports.about(request));
  return (
    <>
      <Row spread>
        <Row style={styles.badge}>
          <Icon name={usedCloud ? 'cloud' : 'device'} size={15} color="quiet" />
          <Label type="caption" color="quiet">
            {usedCloud ? 'Cloud used' : 'On device'}
          </Label>
        </Row>
        <IconButton
          icon="flag"
          label="Report"
          size={18}
          color="quiet"
          disabled={isReported}
          onPress={() => reports.file(request)}
          style={styles.flag}
        />
      </Row>
      {isReported && <ReportDetails request={request} />}
      {!usedCloud && (
        <Label type="caption" color="quiet" style={styles.method}>
          {TABS[action].onDevice}
        </Label>
      )}
    </>
  );
});

const useStyles = themedStyles(colors => ({
  badge: {
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
  },
  method: {marginTop: -SPACE.small, marginBottom: SPACE.small},
  flag: {alignItems: 'flex-end'},
}));
