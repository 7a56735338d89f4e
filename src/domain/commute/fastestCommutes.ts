import type { StoredRecord } from '../records/types';
import { isActive } from '../records/workspaceRecords';
import { getCommuteMinutes } from './routePairs';

export interface FastestCommute {
  communityName: string;
  minutes: number;
}

/** By destination id: the community with the shortest trip to it. */
export function findFastestCommutes(
  communities: ReadonlyMap<string, StoredRecord<'community'>>,
  destinations: ReadonlyMap<string, StoredRecord<'destination'>>,
  commutes: ReadonlyMap<string, StoredRecord<'commute'>>,
): Map<string, FastestCommute> {
  const fastestCommutes = new Map<string, FastestCommute>();
  for (const commute of commutes.values()) {
    const community = communities.get(commute.fields.communityId);
    const destination = destinations.get(commute.fields.destinationId);
    if (!community || !destination || !isActive(community)) continue;
    const minutes = getCommuteMinutes(community.fields, destination.fields, commute);
    if (minutes !== null && minutes < (fastestCommutes.get(destination.id)?.minutes ?? Infinity)) {
      fastestCommutes.set(destination.id, { communityName: community.fields.name, minutes });
    }
  }
  return fastestCommutes;
}
