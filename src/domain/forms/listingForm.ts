import { findCarSeries } from '../../../common/catalogs/carSeries';
import { findCitiesByDistrict } from '../../../common/catalogs/cities';
import type { Mode } from '../../../common/records/enums';
import type { CommunityValues } from '../../../common/records/types';
import { CommunityIndex, type Community } from '../communities/matching';
import { getBlankFieldValues } from '../communities/sharedFields';
import type { Listing } from '../listings/types';
import type { RecordEdit, WorkspaceRecords } from '../records/types';
import type { ListingPrefill } from '../textImport/types';
import { getCarFieldNames, parseCar, toCarFieldValues } from './carForm';
import { pickChangedValues } from './changedValues';
import { buildCommunityEdit, linkCommunity } from './communityForm';
import { COMMUNITY_FIELDS, HOME_FIELDS, type FieldName } from './formFields';
import { createFormValues, type FieldValues, type FormValues } from './formValues';
import { parseHome, toHomeFieldValues } from './homeForm';

/** The fields that the editor of `mode` validates and saves. */
export function getListingFieldNames(mode: Mode, values: FormValues): readonly FieldName[] {
  return mode === 'car' ? getCarFieldNames(values) : [...COMMUNITY_FIELDS, ...HOME_FIELDS[mode]];
}

function toFieldValues(mode: Mode, values: FieldValues): FieldValues {
  return mode === 'car' ? toCarFieldValues(values) : toHomeFieldValues(mode, values);
}

export function createListingForm(listing: Listing, priceScale: number): FormValues {
  const values = createFormValues(toFieldValues(listing.mode, listing.fields), priceScale);
  if (listing.type === 'car') return values;
  return {
    ...values,
    ...linkCommunity({ id: listing.fields.communityId, fields: listing.community }),
  };
}

function listFilledNames(values: FieldValues): string[] {
  return Object.entries(values).flatMap(([name, value]) => (value == null ? [] : [name]));
}

function getSeriesDefaults({ brand, series }: FieldValues): FieldValues {
  const catalogSeries = series ? findCarSeries(series, brand ?? undefined) : undefined;
  if (!catalogSeries) return {};
  return {
    brand: catalogSeries.brand,
    bodyType: catalogSeries.bodyType,
    powerType: catalogSeries.powerTypes[0],
  };
}

function isDistrictElsewhere(district: string | null | undefined, cityCode: string): boolean {
  const cities = findCitiesByDistrict(district ?? '');
  return cities.length > 0 && cities.every(city => city.code !== cityCode);
}

function findPrefilledCommunity(
  { name, cityCode, district }: Partial<CommunityValues>,
  defaultCityCode: string,
  communities: readonly Community[],
): Community | undefined {
  return name
    ? new CommunityIndex(communities).findMatch({
        name,
        district,
        cityCode: cityCode ?? defaultCityCode,
      })
    : undefined;
}

/** Fills `blankValues` from a text import. A saved community is linked, and only its blanks are filled. */
export function applyPrefill(
  mode: Mode,
  blankValues: FormValues,
  prefill: ListingPrefill,
  communities: readonly Community[],
): FormValues {
  const { priceScale } = blankValues;
  const cityCode = isDistrictElsewhere(prefill.community.district, blankValues.cityCode)
    ? ''
    : blankValues.cityCode;
  const extractedValues = toFieldValues(mode, prefill.values);
  const match = findPrefilledCommunity(prefill.community, cityCode, communities);
  const extractedCommunity = match
    ? { name: match.fields.name, ...getBlankFieldValues(match.fields, prefill.community) }
    : prefill.community;
  const values = {
    cityCode,
    ...getSeriesDefaults(extractedValues),
    ...extractedValues,
    ...extractedCommunity,
  };
  return {
    ...createFormValues(values, priceScale),
    ...(match && linkCommunity(match, prefill.community)),
    extractedFields: listFilledNames({ ...extractedValues, ...extractedCommunity }),
  };
}

interface ListingSubmission {
  mode: Mode;
  listingId: string;
  values: FormValues;
  /** The form as it was when the editor opened. */
  initialValues: FormValues;
}

/** Edits only the fields that the user changed, so that another device's edits of the rest survive. */
export function buildListingEdits(
  { mode, listingId: id, values, initialValues }: ListingSubmission,
  records: WorkspaceRecords,
): RecordEdit[] {
  if (mode === 'car') {
    return [
      { type: 'car', id, fields: pickChangedValues(parseCar(values), parseCar(initialValues)) },
    ];
  }
  const communityEdit = buildCommunityEdit(values, records);
  const fields = pickChangedValues(
    { ...parseHome(mode, values), communityId: communityEdit.id },
    { ...parseHome(mode, initialValues), communityId: initialValues.linkedCommunity?.id },
  );
  return [communityEdit, { type: 'home', id, fields: { ...fields, mode } }];
}
