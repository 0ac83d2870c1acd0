// Each icon comes by its own path, because the package's index would bundle them all.
import Amphora from 'lucide-react-native/icons/amphora';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Droplet from 'lucide-react-native/icons/droplet';
import Egg from 'lucide-react-native/icons/egg';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Grip from 'lucide-react-native/icons/grip';
import Hand from 'lucide-react-native/icons/hand';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wheat from 'lucide-react-native/icons/wheat';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  add: Plus,
  alert: CircleAlert,
  away: BriefcaseBusiness,
  back: ArrowLeft,
  bell: BellRing,
  bellOff: BellOff,
  book: BookOpen,
  calculator: Calculator,
  calendar: CalendarClock,
  camera: Camera,
  check: Check,
  clock: Clock,
  close: X,
  collapse: ChevronUp,
  copy: Copy,
  down: ArrowDown,
  download: Download,
  droplet: Droplet,
  edit: Pencil,
  egg: Egg,
  external: ExternalLink,
  forward: ChevronRight,
  grains: Grip,
  hand: Hand,
  help: CircleQuestionMark,
  history: History,
  hourglass: Hourglass,
  image: Image,
  imageOff: ImageOff,
  info: Info,
  jar: Amphora,
  minus: Minus,
  moon: Moon,
  more: EllipsisVertical,
  overlap: Layers,
  paste: ClipboardPaste,
  play: Play,
  previous: ChevronLeft,
  remove: Trash2,
  repeat: Repeat,
  search: Search,
  settings: Settings,
  share: Share,
  star: Star,
  thermometer: Thermometer,
  timer: Timer,
  up: ArrowUp,
  wheat: Wheat,
};

export type IconName = keyof typeof ICONS;
