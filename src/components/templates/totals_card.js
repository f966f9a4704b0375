import {observer} from 'mobx-react';
import {SPACE, themedStyles} from '../../theme';
import Card from '../layout/card';
import Figure from './figure';

export default observer(function TotalsCard({draft}) {
  const {steps, total} = draft.figures;
  const styles = useStyles();
  return (
    <Card role="group" aria-label="Totals">
      {steps.map(step => (
        <Figure key={step.label} {...step} />
      ))}
      <Figure type="heading" style={styles.total} {...total} />
    </Card>
  );
});

const useStyles = themedStyles(colors => ({
  total: {
    paddingTop: SPACE.small,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
