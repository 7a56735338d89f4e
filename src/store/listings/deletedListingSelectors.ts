import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import { joinCarRecords, joinHomeRecords } from '../../domain/listings/buildListings';
import { isRestorable } from '../../domain/listings/deletion';
import type { Listing } from '../../domain/listings/types';
import { selectRecords } from '../records/recordSelectors';

/** Deleted homes and cars that have not been purged, the latest deletion first. */
export const selectDeletedListings = createSelector([selectRecords], (records): Listing[] => {
  const homes = joinHomeRecords([...records.home.values()].filter(isRestorable), records);
  const cars = joinCarRecords([...records.car.values()].filter(isRestorable));
  return orderBy([...homes, ...cars], listing => listing.fields.deletedAt, 'desc');
});
