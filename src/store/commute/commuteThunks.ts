import { getCommuteId, type DestinationValues } from '../../../common/records/types';
import { getLocationFields, type PickedLocation } from '../../domain/commute/places';
import { getCommunityPoint } from '../../domain/commute/routePairs';
import type { RecordEdit } from '../../domain/records/types';
import { saveRecords } from '../records/recordThunks';
import { saveWithUndo } from '../records/saveWithUndo';
import type { AppThunk } from '../types';

export function saveDestination(id: string, fields: Partial<DestinationValues>): AppThunk {
  return saveRecords([{ type: 'destination', id, fields }]);
}

/** Resolves to the function that undoes the deletion, also after a switch of workspace. */
export function deleteDestination(id: string): AppThunk<Promise<() => Promise<void>>> {
  return saveWithUndo((_records, now) => [{ type: 'destination', id, fields: { deletedAt: now } }]);
}

/** Null returns the commute to the minutes of its route. */
export function saveManualMinutes(
  communityId: string,
  destinationId: string,
  manualDurationMin: number | null,
): AppThunk {
  const fields = { communityId, destinationId, manualDurationMin, deletedAt: null };
  return saveRecords([{ type: 'commute', id: getCommuteId(communityId, destinationId), fields }]);
}

export function saveCommunityLocation(id: string, location: PickedLocation): AppThunk {
  return saveRecords(records => {
    const fields = getLocationFields(location, records.community.get(id)?.fields ?? {});
    return [{ type: 'community', id, fields }];
  });
}

/** Skips a community that has got a location since it was proposed, as from another phone. */
export function saveProposedLocations(
  locationsByCommunityId: ReadonlyMap<string, PickedLocation>,
): AppThunk {
  return saveRecords(records =>
    [...locationsByCommunityId].flatMap(([id, location]): RecordEdit[] => {
      const community = records.community.get(id)?.fields;
      if (!community || getCommunityPoint(community)) return [];
      return [{ type: 'community', id, fields: getLocationFields(location, community) }];
    }),
  );
}
