import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import { findMerges } from '../../domain/communities/merging';
import type { HomeListing } from '../../domain/listings/types';
import { isActive } from '../../domain/records/workspaceRecords';
import { selectHomeListings } from '../listings/listingSelectors';
import { selectRecords } from '../records/recordSelectors';
import type { RootState } from '../types';

/** The homes of both modes by community id. An unused community has no entry. */
export const selectHomesByCommunity = createSelector(
  [
    (state: RootState) => selectHomeListings(state, 'buy'),
    (state: RootState) => selectHomeListings(state, 'rent'),
  ],
  (sales, rentals): Partial<Record<string, HomeListing[]>> =>
    groupBy([...sales, ...rentals], home => home.fields.communityId),
);

/** Newest first. One that another device deleted is listed while a home still uses it. */
export const selectListedCommunities = createSelector(
  [(state: RootState) => selectRecords(state).community, selectHomesByCommunity],
  (communities, homesByCommunity) =>
    orderBy(
      [...communities.values()].filter(
        community => isActive(community) || homesByCommunity[community.id],
      ),
      [community => community.fields.createdAt, community => community.id],
      'desc',
    ),
);

export const selectCommunityMerges = createSelector([selectListedCommunities], findMerges);
