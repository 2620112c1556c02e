import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bell from 'lucide-react-native/icons/bell';
import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coffee from 'lucide-react-native/icons/coffee';
import Download from 'lucide-react-native/icons/download';
import Droplet from 'lucide-react-native/icons/droplet';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import FileInput from 'lucide-react-native/icons/file-input';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Leaf from 'lucide-react-native/icons/leaf';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Signal from 'lucide-react-native/icons/signal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Trees from 'lucide-react-native/icons/trees';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import X from 'lucide-react-native/icons/x';
import { useColours } from './theme';
import type { Colour } from './tokens';

/** Imported one by one: the library's index would put every icon into the bundle. */
const ICONS = {
  add: Plus,
  album: Images,
  alert: CircleAlert,
  alerts: Bell,
  back: ChevronLeft,
  backup: CloudUpload,
  birthday: Cake,
  block: Ban,
  cafe: Coffee,
  calendar: CalendarDays,
  camera: Camera,
  check: Check,
  close: X,
  comment: MessageCircle,
  community: MessagesSquare,
  device: Smartphone,
  directions: Navigation,
  download: Download,
  edit: Pencil,
  forward: ChevronRight,
  friends: Users,
  hello: QrCode,
  home: House,
  household: HouseHeart,
  image: Image,
  invite: UserPlus,
  like: Heart,
  list: List,
  lodging: BedDouble,
  meal: Utensils,
  medicine: Pill,
  memory: Sparkles,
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
  reminder: AlarmClock,
  remove: Trash2,
  report: Flag,
  retry: RotateCw,
  search: Search,
  settings: Settings,
  share: Share,
  signal: Signal,
  star: Star,
  trim: Scissors,
  undo: Undo2,
  upload: FileInput,
  vet: Stethoscope,
  walk: Footprints,
  weight: Weight,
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
