import {StyleSheet} from 'react-native';
import Row from '../layout/row';
import DocumentMenu from '../menu/document_menu';
import PreviewToggle from './preview_toggle';

export default function DocumentActions() {
  return (
    <Row style={styles.actions}>
      <PreviewToggle />
      <DocumentMenu />
    </Row>
  );
}

const styles = StyleSheet.create({actions: {gap: 0}});
