import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Bold from 'lucide-react-native/icons/bold';
import Brackets from 'lucide-react-native/icons/brackets';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import Code from 'lucide-react-native/icons/code';
import Compass from 'lucide-react-native/icons/compass';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Crop from 'lucide-react-native/icons/crop';
import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import Hash from 'lucide-react-native/icons/hash';
import Image from 'lucide-react-native/icons/image';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import Italic from 'lucide-react-native/icons/italic';
import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Link from 'lucide-react-native/icons/link';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import LogIn from 'lucide-react-native/icons/log-in';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import SquareCode from 'lucide-react-native/icons/square-code';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import TextQuote from 'lucide-react-native/icons/text-quote';
import TextSearch from 'lucide-react-native/icons/text-search';
import TextSelect from 'lucide-react-native/icons/text-select';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

// `symbol` is the SF Symbol for iOS. Android, and iOS where no symbol fits, draw `Svg`.
export const ICONS = {
  add: {symbol: 'plus', Svg: Plus},
  back: {symbol: 'chevron.backward', Svg: ArrowLeft},
  blockDown: {Svg: ChevronsDown},
  blockUp: {Svg: ChevronsUp},
  bold: {symbol: 'bold', Svg: Bold},
  brackets: {Svg: Brackets},
  camera: {symbol: 'camera', Svg: Camera},
  caretDown: {symbol: 'chevron.down', Svg: ChevronDown},
  caretLeft: {symbol: 'chevron.left', Svg: ChevronLeft},
  caretRight: {symbol: 'chevron.right', Svg: ChevronRight},
  caretUp: {symbol: 'chevron.up', Svg: ChevronUp},
  checkmark: {symbol: 'checkmark', Svg: Check},
  close: {symbol: 'xmark', Svg: X},
  code: {symbol: 'chevron.left.forwardslash.chevron.right', Svg: Code},
  codeBlock: {symbol: 'curlybraces', Svg: SquareCode},
  copy: {symbol: 'doc.on.doc', Svg: Copy},
  copyAppLink: {symbol: 'link.badge.plus', Svg: Smartphone},
  copyPageLink: {symbol: 'link', Svg: Link},
  copyPageText: {symbol: 'doc.plaintext', Svg: FileText},
  cropFourByThree: {symbol: 'rectangle', Svg: RectangleHorizontal},
  cropFree: {symbol: 'crop', Svg: Crop},
  cropSquare: {symbol: 'square', Svg: Square},
  cut: {symbol: 'scissors', Svg: Scissors},
  date: {symbol: 'calendar', Svg: Calendar},
  disclosure: {symbol: 'chevron.forward', Svg: ChevronRight},
  dragHandle: {symbol: 'line.3.horizontal', Svg: GripHorizontal},
  duplicatePage: {symbol: 'plus.square.on.square', Svg: CopyPlus},
  expandSnippet: {symbol: 'bolt', Svg: Zap},
  exportBackup: {symbol: 'square.and.arrow.up', Svg: Upload},
  findInPage: {symbol: 'doc.text.magnifyingglass', Svg: TextSearch},
  hashtag: {symbol: 'number', Svg: Hash},
  hideKeyboard: {symbol: 'keyboard.chevron.compact.down', Svg: KeyboardOff},
  image: {symbol: 'photo', Svg: Image},
  importBackup: {symbol: 'square.and.arrow.down', Svg: Download},
  indent: {symbol: 'increase.indent', Svg: ListIndentIncrease},
  info: {symbol: 'info.circle', Svg: Info},
  italic: {symbol: 'italic', Svg: Italic},
  lineDown: {symbol: 'arrow.down', Svg: ArrowDown},
  lineUp: {symbol: 'arrow.up', Svg: ArrowUp},
  link: {symbol: 'link', Svg: Link},
  mic: {symbol: 'mic', Svg: Mic},
  more: {symbol: 'ellipsis.circle', Svg: CircleEllipsis},
  newPage: {symbol: 'doc.badge.plus', Svg: FilePlus},
  offline: {symbol: 'wifi.slash', Svg: WifiOff},
  openInBrowser: {symbol: 'safari', Svg: Compass},
  outbox: {symbol: 'tray.and.arrow.up', Svg: Inbox},
  outdent: {symbol: 'decrease.indent', Svg: ListIndentDecrease},
  page: {symbol: 'doc.text', Svg: FileText},
  paste: {symbol: 'doc.on.clipboard', Svg: ClipboardPaste},
  phrases: {symbol: 'text.bubble', Svg: MessageSquareText},
  pin: {symbol: 'pin', Svg: Pin},
  pinFilled: {symbol: 'pin.fill', Svg: Pin, isFilled: true},
  project: {symbol: 'folder', Svg: Folder},
  quickNote: {symbol: 'square.and.pencil', Svg: SquarePen},
  quote: {symbol: 'text.quote', Svg: TextQuote},
  recent: {symbol: 'clock', Svg: Clock},
  redo: {symbol: 'arrow.uturn.forward', Svg: Redo2},
  reload: {symbol: 'arrow.clockwise', Svg: RotateCw},
  scrollToBottom: {symbol: 'arrow.down.to.line', Svg: ArrowDownToLine},
  scrollToTop: {symbol: 'arrow.up.to.line', Svg: ArrowUpToLine},
  search: {symbol: 'magnifyingglass', Svg: Search},
  select: {symbol: 'selection.pin.in.out', Svg: TextSelect},
  settings: {symbol: 'gearshape', Svg: Settings},
  share: {symbol: 'square.and.arrow.up', Svg: Share2},
  signIn: {symbol: 'person.crop.circle', Svg: LogIn},
  strike: {symbol: 'strikethrough', Svg: Strikethrough},
  templates: {symbol: 'doc.on.doc', Svg: LayoutTemplate},
  toolbar: {symbol: 'keyboard', Svg: Keyboard},
  undo: {symbol: 'arrow.uturn.backward', Svg: Undo2},
  userIcon: {symbol: 'person.crop.circle', Svg: CircleUser},
  warning: {symbol: 'exclamationmark.triangle', Svg: TriangleAlert},
};
