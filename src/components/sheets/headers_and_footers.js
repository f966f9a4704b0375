import EmptyState from '../feedback/empty_state';
import Waiting from '../feedback/waiting';
import Card from '../layout/card';
import Label from '../text/label';
import Sheet from './sheet';
import {usePageAnswer} from './use_page_answer';

const KINDS = {header: 'Header', footer: 'Footer'};
const PAGES = {first: 'first page', even: 'even pages'};

const placeOf = ({kind, pages, section}) =>
  [KINDS[kind], PAGES[pages], section > 1 && `section ${section}`]
    .filter(Boolean)
    .join(', ');

export default function HeadersAndFootersSheet() {
  const {answer: parts, error} = usePageAnswer('readHeadersAndFooters');
  return (
    <Sheet title="Headers and footers">
      {!parts && <Waiting error={error} />}
      {parts?.length === 0 && (
        <EmptyState
          icon="document"
          title="Nothing to read"
          message="This document has no text in its headers or footers."
        />
      )}
      {parts?.map(part => (
        <Card key={part.id}>
          <Label type="caption" color="quiet">
            {placeOf(part)}
          </Label>
          <Label selectable>{part.text}</Label>
        </Card>
      ))}
    </Sheet>
  );
}
