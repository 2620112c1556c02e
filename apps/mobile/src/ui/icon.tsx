import Camera from 'lucide-react-native/icons/camera';
import Star from 'lucide-react-native/icons/star';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Droplet from 'lucide-react-native/icons/droplet';
import FileInput from 'lucide-react-native/icons/file-input';
import Footprints from 'lucide-react-native/icons/footprints';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import Scissors from 'lucide-react-native/icons/scissors';

import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Signal from 'lucide-react-native/icons/signal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useColours } from './theme';
import type { Colour } from './tokens';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import QrCode from 'lucide-react-native/icons/qr-code';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Trees from 'lucide-react-native/icons/trees';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Cake from 'lucide-react-native/icons/cake';
import Download from 'lucide-react-native/icons/download';
import Utensils from 'lucide-react-native/icons/utensils';
import Pill from 'lucide-react-native/icons/pill';
import Search from 'lucide-react-native/icons/search';
import Weight from 'lucide-react-native/icons/weight';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Coffee from 'lucide-react-native/icons/coffee';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import List from 'lucide-react-native/icons/list';
import MessageCircle from 'lucide-react-native/icons/message-circle';

/** Imported one by one: the library's index would put every icon into the bundle. */
const ICONS = {
  add: Plus,
  cafe: Coffee,
  lodging: BedDouble,
  vet: Stethoscope,
  list: List,
  comment: MessageCircle,
  album: Images,
  alert: CircleAlert,
  alerts: Bell,
  back: ChevronLeft,
  block: Ban,
  camera: Camera,
  check: Check,
  close: X,
  community: MessagesSquare,
  device: Smartphone,
  directions: Navigation,
  edit: Pencil,
  forward: ChevronRight,
  friends: Users,
  hello: QrCode,
  home: House,
  household: HouseHeart,
  image: Image,
  like: Heart,
  more: Ellipsis,
  neighbourhood: MapPinned,
  offline: CloudOff,
  pause: Pause,
  pee: Droplet,
  pending: Clock,
  places: Trees,
  play: Play,
  poop: Leaf,
  preview: Eye,
  private: Lock,
  public: Globe,
  remove: Trash2,
  report: Flag,
  retry: RotateCw,

  settings: Settings,
  share: Share,
  signal: Signal,
  undo: Undo2,
  trim: Scissors,
  upload: FileInput,
  walk: Footprints,
  backup: CloudUpload,
  calendar: CalendarDays,
  birthday: Cake,
  download: Download,
  meal: Utensils,
  medicine: Pill,
  search: Search,
  weight: Weight,
  reminder: AlarmClock,
  invite: UserPlus,
  memory: Sparkles,
  star: Star,
};
export type IconName = keyof typeof ICONS;

export function Icon({
  name,
  size = 22,
  colour = 'ink',
  filled,
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
  filled?: boolean;
}) {
  const Drawing = ICONS[name];
  const color = useColours()[colour];
  return <Drawing size={size} color={color} fill={filled ? color : 'none'} aria-hidden />;
}
