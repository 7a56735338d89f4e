import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';

import type { HomeMode } from '../../../common/records/enums';
import { getCommuteId, type CommunityValues } from '../../../common/records/types';
import { getCommuteMinutes } from '../commute/routePairs';
import type { StoredRecord, WorkspaceRecords } from '../records/types';
import { getActiveRecords } from '../records/workspaceRecords';
import type { CarListing, HomeListing } from './types';

type HomeSources = Pick<WorkspaceRecords, 'home' | 'community' | 'destination' | 'commute'>;
type CommunityContext = Pick<HomeListing, 'community' | 'commuteMinutes'>;

/** Stands in while a home has been pulled and its community has not. */
const MISSING_COMMUNITY: CommunityValues = { name: '—' };

// Reusing an unchanged listing keeps its cached factors and search key, and skips its card's render.
const homeListings = new WeakMap<object, HomeListing>();
const carListings = new WeakMap<object, CarListing>();

function createContextLookup(records: HomeSources): (communityId: string) => CommunityContext {
  const destinations = getActiveRecords(records.destination);
  return memoize(communityId => {
    const community = records.community.get(communityId)?.fields ?? MISSING_COMMUNITY;
    const commuteMinutes: Record<string, number> = {};
    for (const destination of destinations) {
      const commute = records.commute.get(getCommuteId(communityId, destination.id));
      const minutes = getCommuteMinutes(community, destination.fields, commute);
      if (minutes !== null) commuteMinutes[destination.id] = minutes;
    }
    return { community, commuteMinutes };
  });
}

function toHomeListing(
  { id, fields }: StoredRecord<'home'>,
  context: CommunityContext,
): HomeListing {
  const cached = homeListings.get(fields);
  if (
    cached?.community === context.community &&
    isEqual(cached.commuteMinutes, context.commuteMinutes)
  ) {
    return cached;
  }
  const listing: HomeListing = { type: 'home', id, mode: fields.mode, fields, ...context };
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
  const getContext = createContextLookup(records);
  return homes.map(home => toHomeListing(home, getContext(home.fields.communityId)));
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
