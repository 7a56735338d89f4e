import { AppError } from '../AppError';
import { CommunityIndex } from '../communities/matching';
import { getBlankFieldValues } from '../communities/sharedFields';
import { getCopyableFields } from '../listings/copyableFields';
import { findListingRecords } from '../listings/deletion';
import type { RecordEdit, StoredRecord, WorkspaceRecords } from '../records/types';
import { getActiveRecords } from '../records/workspaceRecords';

interface CopyRequest {
  source: WorkspaceRecords;
  target: WorkspaceRecords;
  copyIdsBySourceId: ReadonlyMap<string, string>;
  createId: () => string;
}

/**
 * The edits that copy listings into `target`. As in an import, a community that is already there
 * is reused, with its blank fields filled and none overwritten.
 */
export function buildCopyEdits({
  source,
  target,
  copyIdsBySourceId,
  createId,
}: CopyRequest): RecordEdit[] {
  const edits: RecordEdit[] = [];
  const index = new CommunityIndex(getActiveRecords(target.community));
  const communityIdsBySourceId = new Map<string, string>();

  const copyCommunity = (community: StoredRecord<'community'>): string => {
    const match = index.findMatch(community.fields);
    const id = match?.id ?? createId();
    const fields = match
      ? getBlankFieldValues(match.fields, community.fields)
      : getCopyableFields(community);
    edits.push({ type: 'community', id, fields });
    communityIdsBySourceId.set(community.id, id);
    return id;
  };

  for (const listing of findListingRecords(source, [...copyIdsBySourceId.keys()])) {
    const id = copyIdsBySourceId.get(listing.id) as string;
    if (listing.type === 'car') {
      edits.push({ type: 'car', id, fields: getCopyableFields(listing) });
      continue;
    }
    const community = source.community.get(listing.fields.communityId);
    if (!community) {
      throw new AppError(
        'invalidRecord',
        `The community of home ${listing.id} has not been pulled yet`,
      );
    }
    const communityId = communityIdsBySourceId.get(community.id) ?? copyCommunity(community);
    edits.push({ type: 'home', id, fields: { ...getCopyableFields(listing), communityId } });
  }
  return edits;
}
