import {registerSheet} from 'react-native-actions-sheet';
import AssistantSheet from '../assistant/assistant_sheet';
import {HighlightSheet, TextColorSheet} from './colors';
import HeadersAndFootersSheet from './headers_and_footers';
import LinkSheet from './link';
import NoteSheet from './note';
import OutlineSheet from './outline';
import ReviewSheet from './review';
import SignatureSheet from './signature';
import TableSheet from './table';
import TextSizeSheet from './text_size';
import WordCountSheet from './word_count';
import ZoomSheet from './zoom';

// Every bottom sheet is registered here, and shown by its name.
registerSheet('assistant', AssistantSheet);
registerSheet('headers-and-footers', HeadersAndFootersSheet);
registerSheet('highlight', HighlightSheet);
registerSheet('link', LinkSheet);
registerSheet('note', NoteSheet);
registerSheet('outline', OutlineSheet);
registerSheet('review', ReviewSheet);
registerSheet('signature', SignatureSheet);
registerSheet('table', TableSheet);
registerSheet('text-color', TextColorSheet);
registerSheet('text-size', TextSizeSheet);
registerSheet('word-count', WordCountSheet);
registerSheet('zoom', ZoomSheet);
