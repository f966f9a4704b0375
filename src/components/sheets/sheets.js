import {registerSheet} from 'react-native-actions-sheet';
import AssistantSheet from '../assistant/assistant_sheet';
import {HighlightSheet, TextColorSheet} from './colors';
import LinkSheet from './link';
import SignatureSheet from './signature_sheet';
import TableSheet from './table';
import TextSizeSheet from './text_size';
import ZoomSheet from './zoom';

// Every bottom sheet is registered here, and shown by its name.
registerSheet('assistant', AssistantSheet);
registerSheet('highlight', HighlightSheet);
registerSheet('link', LinkSheet);
registerSheet('signature', SignatureSheet);
registerSheet('table', TableSheet);
registerSheet('text-color', TextColorSheet);
registerSheet('text-size', TextSizeSheet);
registerSheet('zoom', ZoomSheet);
