import type {
  CarValues,
  CommunityValues,
  HomeValues,
  Optional,
} from '../../../common/records/types';
import { getCarPrice, getFloorLevel, getUnitPrice } from './derivedValues';
import type { Listing } from './types';

type Layout = Pick<HomeValues, 'layoutRooms' | 'layoutHalls' | 'layoutBathrooms'>;

/** Every value that a listing can show, stored or derived, under the name of its label. */
export type ListingValues = Optional<
  Omit<CommunityValues, 'name' | 'cityCode' | 'lat' | 'lng'> &
    Omit<HomeValues, 'mode' | 'communityId' | 'extraCosts' | keyof Layout> &
    Omit<CarValues, 'extraCosts'> & {
      rent: number;
      unitPrice: number;
      layout: Layout;
      carPrice: number;
    }
>;

export type ListingField = keyof ListingValues;

export function getListingValues(listing: Listing): ListingValues {
  if (listing.type === 'car') return { ...listing.fields, carPrice: getCarPrice(listing.fields) };
  const { fields, community } = listing;
  const { layoutRooms = null, layoutHalls = null, layoutBathrooms = null } = fields;
  const hasLayout = (layoutRooms ?? layoutHalls ?? layoutBathrooms) !== null;
  return {
    ...community,
    ...fields,
    rent: listing.mode === 'rent' ? fields.price : null,
    unitPrice: getUnitPrice(fields),
    floorLevel: getFloorLevel(fields),
    layout: hasLayout ? { layoutRooms, layoutHalls, layoutBathrooms } : null,
  };
}
