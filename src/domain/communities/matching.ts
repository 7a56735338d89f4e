import { getShortDistrictName } from '../../../common/catalogs/cities';
import { normalizeText } from '../../../common/normalizeText';
import type { CommunityValues } from '../../../common/records/types';

export type CommunityKey = Pick<CommunityValues, 'name' | 'cityCode' | 'district'>;

export interface Community {
  id: string;
  fields: CommunityValues;
}

function getRegionParts({ cityCode, district }: CommunityKey): string[] {
  return [cityCode ?? '', getShortDistrictName(normalizeText(district ?? ''))];
}

/** Whether the cities agree and the districts agree. A blank agrees with any value. */
function hasMatchingRegion(left: CommunityKey, right: CommunityKey): boolean {
  const rightParts = getRegionParts(right);
  return getRegionParts(left).every(
    (part, index) => part === '' || rightParts[index] === '' || part === rightParts[index],
  );
}

function countEqualRegionParts(left: CommunityKey, right: CommunityKey): number {
  const rightParts = getRegionParts(right);
  return getRegionParts(left).filter((part, index) => part === rightParts[index]).length;
}

/** Finds communities by normalised name, city and district. */
export class CommunityIndex<Entry extends Community = Community> {
  private readonly entriesByName = new Map<string, Entry[]>();

  constructor(communities: Iterable<Entry> = []) {
    for (const community of communities) this.add(community);
  }

  /** Replaces an entry that has the same id and name. */
  add(community: Entry): void {
    const name = normalizeText(community.fields.name);
    const otherEntries = this.entriesByName.get(name)?.filter(({ id }) => id !== community.id);
    this.entriesByName.set(name, [...(otherEntries ?? []), community]);
  }

  /** Every match, in the order added. */
  findMatches(key: CommunityKey): Entry[] {
    const entries = this.entriesByName.get(normalizeText(key.name)) ?? [];
    return entries.filter(({ fields }) => hasMatchingRegion(fields, key));
  }

  /** The closest match. Undefined if there is none, or if `key` fits two different communities. */
  findMatch(key: CommunityKey): Entry | undefined {
    const matches = this.findMatches(key);
    if (matches.length <= 1) return matches[0];
    const counts = matches.map(({ fields }) => countEqualRegionParts(fields, key));
    const maxCount = Math.max(...counts);
    const closest = matches.filter((_match, index) => counts[index] === maxCount);
    const isUnambiguous = closest.every(({ fields }) =>
      hasMatchingRegion(fields, closest[0].fields),
    );
    return isUnambiguous ? closest[0] : undefined;
  }
}
