import isEqual from 'lodash/isEqual';

import type { HomeMode } from '../../../common/records/enums';
import { getCommuteId, type CommunityValues } from '../../../common/records/types';
import { getCommuteMinutes } from '../commute/routePairs';
import type { StoredRecord, WorkspaceRecords } from '../records/types';
import { getActiveRecords } from '../records/workspaceRecords';
import type { CarListing, HomeListing } from './types';

type HomeSources = Pick<WorkspaceRecords, 'home' | 'community' | 'destination' | 'commute'>;
type CommuteMinutes = HomeListing['commuteMinutes'];

/** Stands in while a home has been pulled and its community has not. */
const MISSING_COMMUNITY: CommunityValues = { name: '—' };

// Reusing an unchanged listing keeps its cached factors and search key, and skips its card's render.
const homeListings = new WeakMap<object, HomeListing>();
const carListings = new WeakMap<object, CarListing>();
// Saving a home or a community then reads no other community's commutes.
const commuteMinutesCache = new WeakMap<
  CommunityValues,
  Pick<HomeSources, 'destination' | 'commute'> & { minutes: CommuteMinutes }
>();

function collectCommuteMinutes(
  communityId: string,
  community: CommunityValues,
  records: HomeSources,
): CommuteMinutes {
  const commuteMinutes: Record<string, number> = {};
  for (const destination of getActiveRecords(records.destination)) {
    const commute = records.commute.get(getCommuteId(communityId, destination.id));
    const minutes = getCommuteMinutes(community, destination.fields, commute);
    if (minutes !== null) commuteMinutes[destination.id] = minutes;
  }
  return commuteMinutes;
}

/** The result keeps its identity for as long as it keeps its values. */
function getCachedCommuteMinutes(
  community: StoredRecord<'community'>,
  records: HomeSources,
): CommuteMinutes {
  const { destination, commute } = records;
  const cached = commuteMinutesCache.get(community.fields);
  if (cached?.destination === destination && cached.commute === commute) return cached.minutes;
  const current = collectCommuteMinutes(community.id, community.fields, records);
  const minutes = cached && isEqual(cached.minutes, current) ? cached.minutes : current;
  commuteMinutesCache.set(community.fields, { destination, commute, minutes });
  return minutes;
}

function toHomeListing({ id, fields }: StoredRecord<'home'>, records: HomeSources): HomeListing {
  const communityRecord = records.community.get(fields.communityId);
  const community = communityRecord?.fields ?? MISSING_COMMUNITY;
  const commuteMinutes = communityRecord
    ? getCachedCommuteMinutes(communityRecord, records)
    : collectCommuteMinutes(fields.communityId, community, records);
  const cached = homeListings.get(fields);
  if (cached?.community === community && isEqual(cached.commuteMinutes, commuteMinutes)) {
    return cached;
  }
  const listing: HomeListing = {
    type: 'home',
    id,
    mode: fields.mode,
    fields,
    community,
    commuteMinutes,
  };
  homeListings.set(fields, listing);
  return listing;
}

function toCarListing({ id, fields }: StoredRecord<'car'>): CarListing {
  const listing = carListings.get(fields) ?? { type: 'car', id, mode: 'car', fields };
  carListings.set(fields, listing);
  return listing;
}

export function joinHomeRecords(
  homes: readonly StoredRecord<'home'>[],
  records: HomeSources,
): HomeListing[] {
  return homes.map(home => toHomeListing(home, records));
}

export function joinCarRecords(cars: readonly StoredRecord<'car'>[]): CarListing[] {
  return cars.map(toCarListing);
}

export function buildHomeListings(mode: HomeMode, records: HomeSources): HomeListing[] {
  return joinHomeRecords(
    getActiveRecords(records.home).filter(home => home.fields.mode === mode),
    records,
  );
}
