import { getCarTitle } from './derivedValues';
import type { CarListing, Listing } from './types';

export const GROUP_BY_OPTIONS = ['none', 'series', 'brand', 'brandAndSeries'] as const;
export type GroupBy = (typeof GROUP_BY_OPTIONS)[number];

export interface GroupHeader {
  type: 'header';
  /** Prefixed, so that it never equals a listing's id. */
  id: string;
  title: string;
  listingCount: number;
  isCollapsed: boolean;
}

export type ListEntry = Listing | GroupHeader;

const GROUP_TITLE_READERS: Record<
  Exclude<GroupBy, 'none'>,
  (car: CarListing['fields']) => string
> = {
  series: car => car.series,
  brand: car => car.brand,
  brandAndSeries: getCarTitle,
};

/** Puts a header before each group of cars. A group sits where its first car does in `listings`. */
export function groupListings(
  listings: readonly Listing[],
  groupBy: GroupBy,
  collapsedIds: readonly string[],
): readonly ListEntry[] {
  if (groupBy === 'none') return listings;
  // A Map keeps insertion order. An object would move a numeric title, such as 911, to the front.
  const groups = new Map<string, Listing[]>();
  for (const listing of listings) {
    const title = listing.type === 'car' ? GROUP_TITLE_READERS[groupBy](listing.fields) : '';
    const group = groups.get(title);
    if (group) group.push(listing);
    else groups.set(title, [listing]);
  }
  return [...groups].flatMap(([title, group]) => {
    const id = `group/${title}`;
    const isCollapsed = collapsedIds.includes(id);
    const header: GroupHeader = {
      type: 'header',
      id,
      title,
      listingCount: group.length,
      isCollapsed,
    };
    return isCollapsed ? [header] : [header, ...group];
  });
}
