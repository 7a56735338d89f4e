import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import Trees from 'lucide-react-native/icons/trees';

import type { PlaceCategory } from '../../common/places';
import type { TravelMode } from '../../common/records/enums';

export const TRAVEL_MODE_ICONS: Record<TravelMode, LucideIcon> = {
  driving: CarFront,
  cycling: Bike,
  walking: Footprints,
};

export const PLACE_CATEGORY_ICONS: Record<PlaceCategory, LucideIcon> = {
  metro: TramFront,
  railway: TrainFront,
  area: MapIcon,
  mall: ShoppingBag,
  park: Trees,
  hospital: Hospital,
  residential: Building,
  school: GraduationCap,
  office: Briefcase,
  other: MapPin,
  street: Signpost,
};
