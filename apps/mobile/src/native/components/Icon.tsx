import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BusFront from 'lucide-react-native/icons/bus-front';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import ExternalLink from 'lucide-react-native/icons/external-link';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { IconProps } from '../../platform/DeviceComponents';
import type { IconName } from '../../platform/IconName';

// Imported one by one: Metro has no tree shaking, so the package's index would bundle every icon.
const ICONS: Record<IconName, LucideIcon> = {
  'arrow-up-down': ArrowUpDown,
  bell: Bell,
  'bell-off': BellOff,
  'bell-ring': BellRing,
  'bus-front': BusFront,
  calendar: Calendar,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'circle-check': CircleCheck,
  'circle-x': CircleX,
  clock: Clock,
  cloud: Cloud,
  'cloud-fog': CloudFog,
  'cloud-hail': CloudHail,
  'cloud-lightning': CloudLightning,
  'cloud-moon': CloudMoon,
  'cloud-rain': CloudRain,
  'cloud-snow': CloudSnow,
  'cloud-sun': CloudSun,
  'external-link': ExternalLink,
  house: House,
  info: Info,
  list: List,
  'locate-fixed': LocateFixed,
  map: MapIcon,
  'map-pin': MapPin,
  'map-pin-off': MapPinOff,
  minus: Minus,
  moon: Moon,
  plus: Plus,
  radio: Radio,
  receipt: Receipt,
  repeat: Repeat,
  search: Search,
  share: Share,
  star: Star,
  sun: Sun,
  thermometer: Thermometer,
  'train-front': TrainFront,
  'triangle-alert': TriangleAlert,
  'wifi-off': WifiOff,
  wind: Wind,
  x: X,
};

export function Icon({ name, size, colour }: IconProps): ReactElement {
  const NamedIcon = ICONS[name];
  return <NamedIcon size={size} color={colour} />;
}
