import {observer} from 'mobx-react';
import Card from '../layout/card';
import Rule from '../layout/rule';
import Figure from '../text/figure';

export default observer(function TotalsCard({draft}) {
  const {steps, total} = draft.figures;
  return (
    <Card role="group" aria-label="Totals">
      {steps.map(step => (
        <Figure key={step.label} {...step} />
      ))}
      <Rule />
      <Figure type="heading" {...total} />
    </Card>
  );
});
