import Row from '../layout/row';
import DocumentMenu from '../menu/document_menu';
import PreviewToggle from './preview_toggle';

export default function DocumentActions() {
  return (
    <Row tight>
      <PreviewToggle />
      <DocumentMenu />
    </Row>
  );
}
