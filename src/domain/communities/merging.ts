import { getCommuteId, type Timestamp } from '../../../common/records/types';
import { getManualMinutes } from '../commute/routePairs';
import type { RecordEdit, StoredRecord, WorkspaceRecords } from '../records/types';
import { getActiveRecords } from '../records/workspaceRecords';
import { CommunityIndex } from './matching';
import { getBlankFieldValues } from './sharedFields';

type StoredCommunity = StoredRecord<'community'>;

export interface CommunityMerge {
  source: StoredCommunity;
  target: StoredCommunity;
}

/**
 * The merges on offer, for `communities` in order from newest to oldest. The older one is the
 * target, so two devices that merge the same pair get the same result.
 */
export function findMerges(communities: readonly StoredCommunity[]): CommunityMerge[] {
  const olderCommunities = new CommunityIndex<StoredCommunity>();
  const merges: CommunityMerge[] = [];
  for (const source of [...communities].reverse()) {
    const target = olderCommunities.findMatch(source.fields);
    if (target) merges.push({ source, target });
    else olderCommunities.add(source);
  }
  return merges;
}

/** Typed minutes cannot be computed again, unlike a route. */
function copyManualCommutes(
  records: WorkspaceRecords,
  { source, target }: CommunityMerge,
): RecordEdit[] {
  return getActiveRecords(records.destination).flatMap(({ id: destinationId }): RecordEdit[] => {
    const id = getCommuteId(target.id, destinationId);
    const manualDurationMin = getManualMinutes(
      records.commute.get(getCommuteId(source.id, destinationId)),
    );
    if (manualDurationMin === null || getManualMinutes(records.commute.get(id)) !== null) return [];
    return [
      {
        type: 'commute',
        id,
        fields: { communityId: target.id, destinationId, manualDurationMin, deletedAt: null },
      },
    ];
  });
}

/** Fills the target's blanks, moves every home to it, deleted ones included, and hides the source. */
export function buildMergeEdits(
  records: WorkspaceRecords,
  merge: CommunityMerge,
  now: Timestamp,
): RecordEdit[] {
  const { source, target } = merge;
  const movedHomes = [...records.home.values()].filter(
    ({ fields }) => fields.purgedAt == null && fields.communityId === source.id,
  );
  return [
    {
      type: 'community',
      id: target.id,
      fields: { ...getBlankFieldValues(target.fields, source.fields), deletedAt: null },
    },
    ...copyManualCommutes(records, merge),
    ...movedHomes.map(({ id }): RecordEdit => ({
      type: 'home',
      id,
      fields: { communityId: target.id },
    })),
    { type: 'community', id: source.id, fields: { deletedAt: now } },
  ];
}
