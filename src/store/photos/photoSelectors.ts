import { createSelector } from '@reduxjs/toolkit';

import { groupPhotosByListing } from '../../domain/photos/listingPhotos';
import type { Photo } from '../../domain/photos/types';
import { selectRecords } from '../records/recordSelectors';
import type { RootState } from '../types';

const NO_PHOTOS: readonly Photo[] = [];

const selectPhotosByListing = createSelector(
  (state: RootState) => selectRecords(state).photo,
  groupPhotosByListing,
);

/** In order, the cover first. */
export function selectListingPhotos(
  state: RootState,
  listingId: string | undefined,
): readonly Photo[] {
  return selectPhotosByListing(state).get(listingId ?? '') ?? NO_PHOTOS;
}

export function selectCoverPhoto(state: RootState, listingId: string): Photo | undefined {
  return selectListingPhotos(state, listingId)[0];
}
