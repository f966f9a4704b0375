import {observer} from 'mobx-react';
import {useGradually} from '../../utils/use_gradually';
import Row from '../layout/row';
import Label from '../text/label';
import CheckRow from './check_row';
import SuggestionCell from './suggestion_cell';
import {TABS} from './tabs';

const SelectAll = observer(({exchange}) => {
  const {accepted, usable} = exchange;
  return (
    <Row wrap spread>
      <CheckRow
        isChecked={accepted.length > 0 && accepted.length === usable.length}
        disabled={usable.length === 0}
        onChange={exchange.acceptAll}>
        <Label type="strong">Select all</Label>
      </CheckRow>
      <Label type="detail" color="quiet">
        {accepted.length} of {usable.length}
      </Label>
    </Row>
  );
});

export default observer(function SuggestionList({exchange}) {
  const suggestions = useGradually(exchange.suggestions);
  return suggestions.length === 0 ? (
    <Label>{TABS[exchange.request.action].nothing}</Label>
  ) : (
    <>
      <SelectAll exchange={exchange} />
      {suggestions.map(suggestion => (
        <SuggestionCell key={suggestion.id} suggestion={suggestion} />
      ))}
    </>
  );
});
