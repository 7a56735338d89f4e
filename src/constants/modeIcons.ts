import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { Mode } from '../../common/records/enums';

export const MODE_ICONS: Record<Mode, LucideIcon> = { buy: House, rent: KeyRound, car: CarFront };
