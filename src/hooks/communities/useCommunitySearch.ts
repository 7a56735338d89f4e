import { useMemo } from 'react';

import type { StoredRecord } from '../../domain/records/types';
import { searchItems } from '../../domain/search/searchItems';
import { getNameSearchKey } from '../../domain/search/searchKey';
import { selectListedCommunities } from '../../store/communities/communitySelectors';
import { useAppSelector } from '../storeHooks';
import { useSearchPreparation } from '../useSearchPreparation';

function prepareSearchKey({ fields }: StoredRecord<'community'>): void {
  getNameSearchKey(fields.name);
}

/** The communities whose name or district matches `query`, best first, then newest first. */
export function useCommunitySearch(query: string): StoredRecord<'community'>[] {
  const communities = useAppSelector(selectListedCommunities);
  useSearchPreparation(communities, prepareSearchKey);
  return useMemo(
    () => searchItems(communities, query, ({ fields }) => [fields.name, fields.district]),
    [communities, query],
  );
}
