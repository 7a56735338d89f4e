import maxBy from 'lodash/maxBy';
import { v4 as createUuid } from 'uuid';

import type { Mode } from '../../../common/records/enums';
import { linkCommunity } from '../../domain/forms/communityForm';
import { createFormValues } from '../../domain/forms/formValues';
import { applyPrefill, createListingForm } from '../../domain/forms/listingForm';
import type { ListingPrefill } from '../../domain/textImport/types';
import { getEditDraftName, type Draft } from '../../services/storage/drafts';
import { selectListing } from '../listings/listingSelectors';
import { selectListingPhotos } from '../photos/photoSelectors';
import { selectCommunities, selectRecords } from '../records/recordSelectors';
import type { RootState } from '../types';

/** How an editor starts. */
export interface DraftSource {
  /** The stored drafts to continue, most preferred first. */
  restorableNames: string[];
  /** Builds an unchanged draft, or returns null if the record to edit does not exist. */
  createDraft: (state: RootState, priceScale: number) => Omit<Draft, 'workspaceId'> | null;
}

function selectDefaultCityCode(state: RootState): string | null | undefined {
  return (
    state.settings.cityCode ??
    maxBy(selectCommunities(state), ({ fields }) => fields.createdAt)?.fields.cityCode
  );
}

/** An import has a draft of its own, so that it does not replace a half-typed listing. */
export function getNewListingSource(mode: Mode, prefill?: ListingPrefill): DraftSource {
  const [typedName, importedName] = [`${mode}/new`, `${mode}/imported`];
  return {
    restorableNames: prefill ? [] : [typedName, importedName],
    createDraft: (state, priceScale) => {
      const initialValues = createFormValues(
        { cityCode: selectDefaultCityCode(state) },
        priceScale,
      );
      return {
        name: prefill ? importedName : typedName,
        recordId: createUuid(),
        initialValues,
        values: prefill
          ? applyPrefill(mode, initialValues, prefill, selectCommunities(state))
          : initialValues,
        prefill,
      };
    },
  };
}

export function getSavedListingSource(mode: Mode, listingId: string): DraftSource {
  const name = getEditDraftName(mode, listingId);
  return {
    restorableNames: [name],
    createDraft: (state, priceScale) => {
      const listing = selectListing(state, mode, listingId);
      if (!listing) return null;
      const values = {
        ...createListingForm(listing, priceScale),
        photos: selectListingPhotos(state, listingId),
      };
      return { name, recordId: listingId, initialValues: values, values };
    },
  };
}

export function getCommunitySource(communityId: string): DraftSource {
  const name = getEditDraftName('community', communityId);
  return {
    restorableNames: [name],
    createDraft: (state, priceScale) => {
      const community = selectRecords(state).community.get(communityId);
      if (!community) return null;
      const values = { ...createFormValues({}, priceScale), ...linkCommunity(community) };
      return { name, recordId: communityId, initialValues: values, values };
    },
  };
}
