import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Baseline from 'lucide-react-native/icons/baseline';
import Bold from 'lucide-react-native/icons/bold';
import Camera from 'lucide-react-native/icons/camera';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import Code from 'lucide-react-native/icons/code';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Heading3 from 'lucide-react-native/icons/heading-3';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Italic from 'lucide-react-native/icons/italic';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RemoveFormatting from 'lucide-react-native/icons/remove-formatting';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import SeparatorHorizontal from 'lucide-react-native/icons/separator-horizontal';
import Settings from 'lucide-react-native/icons/settings';
import Signature from 'lucide-react-native/icons/signature';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquarePlay from 'lucide-react-native/icons/square-play';
import Table from 'lucide-react-native/icons/table';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignJustify from 'lucide-react-native/icons/text-align-justify';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Trash from 'lucide-react-native/icons/trash';
import Underline from 'lucide-react-native/icons/underline';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

/** Each icon as an SF Symbol for iOS, where Apple has one, and as an outline for everywhere else. */
export const ICONS = {
  above: ['arrow.up.to.line', ArrowUpToLine],
  add: ['plus', Plus],
  after: ['arrow.right.to.line', ArrowRightToLine],
  alert: ['exclamationmark.circle', CircleAlert],
  align_center: ['text.aligncenter', TextAlignCenter],
  align_justify: ['text.justify', TextAlignJustify],
  align_left: ['text.alignleft', TextAlignStart],
  align_right: ['text.alignright', TextAlignEnd],
  assistant: ['sparkles', Sparkles],
  back: ['chevron.left', ArrowLeft],
  before: ['arrow.left.to.line', ArrowLeftToLine],
  below: ['arrow.down.to.line', ArrowDownToLine],
  bold: ['bold', Bold],
  bulleted_list: ['list.bullet', List],
  camera: ['camera', Camera],
  check: ['checkmark', Check],
  clear_format: [null, RemoveFormatting],
  close: ['xmark', X],
  cloud: ['cloud', Cloud],
  code: ['chevron.left.forwardslash.chevron.right', Code],
  comment: ['text.bubble', MessageSquareText],
  device: ['iphone', Smartphone],
  document: ['doc.text', FileText],
  down: ['chevron.down', ChevronDown],
  edit: ['pencil', Pencil],
  flag: ['flag', Flag],
  forward: ['chevron.right', ChevronRight],
  heading_1: [null, Heading1],
  heading_2: [null, Heading2],
  heading_3: [null, Heading3],
  hide_keyboard: ['keyboard.chevron.compact.down', KeyboardOff],
  highlight: ['highlighter', Highlighter],
  image: ['photo', Image],
  indent: ['increase.indent', ListIndentIncrease],
  info: ['info.circle', Info],
  italic: ['italic', Italic],
  line_break: ['return', CornerDownLeft],
  link: ['link', Link],
  lock: ['lock', Lock],
  match_case: ['textformat', CaseSensitive],
  minus: ['minus', Minus],
  more: ['ellipsis.circle', EllipsisVertical],
  new_document: ['doc.badge.plus', FilePlus],
  numbered_list: ['list.number', ListOrdered],
  offline: ['wifi.slash', WifiOff],
  open_file: ['folder', FolderOpen],
  open_outside: ['arrow.up.right.square', ExternalLink],
  outdent: ['decrease.indent', ListIndentDecrease],
  page_break: ['rectangle.split.1x2', SeparatorHorizontal],
  play: ['play.rectangle', SquarePlay],
  preview: ['eye', Eye],
  quote: ['text.quote', TextQuote],
  redo: ['arrow.uturn.forward', Redo2],
  restore: ['clock.arrow.circlepath', RotateCcwClock],
  retry: ['arrow.clockwise', RotateCw],
  scan: ['doc.viewfinder', ScanText],
  search: ['magnifyingglass', Search],
  send: ['arrow.up', ArrowUp],
  settings: ['gearshape', Settings],
  sign: ['signature', Signature],
  table: ['tablecells', Table],
  templates: ['square.grid.2x2', LayoutGrid],
  text_color: ['character', Baseline],
  text_size: ['textformat.size', ALargeSmall],
  trash: ['trash', Trash],
  underline: ['underline', Underline],
  undo: ['arrow.uturn.backward', Undo2],
  up: ['chevron.up', ChevronUp],
};
