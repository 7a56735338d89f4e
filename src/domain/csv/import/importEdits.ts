import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import type { CommunityValues, Timestamp, UntypedFields } from '../../../../common/records/types';
import type { CommunityIndex } from '../../communities/matching';
import { getBlankFieldValues } from '../../communities/sharedFields';
import { findListingRecords } from '../../listings/deletion';
import type { RecordEdit, WorkspaceRecords } from '../../records/types';
import { getActiveRecords } from '../../records/workspaceRecords';
import type { ImportedListing } from './types';

/** One write of an import. It holds what is needed to undo it. */
export type ImportEdit = RecordEdit & { isNew: boolean };

/**
 * The edits that add `listings`, each after its community. A community that `index` knows is reused
 * and only its blanks are filled. New and filled communities are added to `index`.
 */
export function createImportEdits(
  listings: readonly ImportedListing[],
  records: WorkspaceRecords,
  index: CommunityIndex,
  createId: () => string,
): ImportEdit[] {
  const edits: ImportEdit[] = [];

  function addCommunity(incoming: CommunityValues): string {
    const match = index.findMatch(incoming);
    const id = match?.id ?? createId();
    // The record can have been edited, by a sync, since the index was built.
    const current = match && {
      ...match.fields,
      ...pickBy(records.community.get(id)?.fields, value => value != null),
    };
    const fields = current ? getBlankFieldValues(current, incoming) : incoming;
    if (!isEmpty(fields)) {
      edits.push({ type: 'community', id, fields, isNew: !match });
      index.add({ id, fields: { ...(current ?? incoming), ...fields } });
    }
    return id;
  }

  for (const listing of listings) {
    if (listing.type === 'car') {
      edits.push({ type: 'car', id: createId(), fields: listing.fields, isNew: true });
    } else {
      const communityId = addCommunity(listing.community);
      edits.push({
        type: 'home',
        id: createId(),
        fields: { ...listing.fields, communityId },
        isNew: true,
      });
    }
  }
  return edits;
}

export function getListingIds(edits: readonly ImportEdit[]): string[] {
  return edits.filter(({ type }) => type !== 'community').map(({ id }) => id);
}

/** Clears what an import filled in, except values that have been changed since. */
function createClearingEdit({ id, fields }: ImportEdit, current: UntypedFields): RecordEdit {
  const unchangedFields = pickBy(fields, (value, name) => current[name] === value);
  const isLocationIntact = 'lat' in unchangedFields && 'lng' in unchangedFields;
  const clearedFields = pickBy(
    unchangedFields,
    (_value, name) => isLocationIntact || (name !== 'lat' && name !== 'lng'),
  );
  return { type: 'community', id, fields: mapValues(clearedFields, () => null) };
}

/** Deletes the imported listings and the new communities that no other home uses. */
export function createUndoEdits(
  importEdits: readonly ImportEdit[],
  records: WorkspaceRecords,
  deletedAt: Timestamp,
): RecordEdit[] {
  const listingIds = new Set(getListingIds(importEdits));
  const otherHomes = getActiveRecords(records.home).filter(({ id }) => !listingIds.has(id));
  const usedCommunityIds = new Set(otherHomes.map(({ fields }) => fields.communityId));
  const newIds = new Set(importEdits.filter(({ isNew }) => isNew).map(({ id }) => id));

  const listingEdits = findListingRecords(records, [...listingIds]).map(
    ({ type, id }): RecordEdit => ({ type, id, fields: { deletedAt } }),
  );
  const communityEdits = importEdits.flatMap((edit): RecordEdit[] => {
    const community = edit.type === 'community' ? records.community.get(edit.id) : undefined;
    if (!community) return [];
    if (!newIds.has(edit.id)) return [createClearingEdit(edit, { ...community.fields })];
    return edit.isNew && !usedCommunityIds.has(edit.id)
      ? [{ type: 'community', id: edit.id, fields: { deletedAt } }]
      : [];
  });
  return [...listingEdits, ...communityEdits];
}
