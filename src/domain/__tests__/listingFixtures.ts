import { buildCarListing, buildHomeListing } from '../../../dev/testing/buildListings';
import { resolvePreferences } from '../preferences';

export function createContext(preferences = {}, today = '2027-01-10') {
  return { preferences: resolvePreferences(preferences), today };
}

/** Takes one object, so that a fast-check record maps straight to a listing. */
export function createHome({ id = 'home', community = {}, commuteMinutes = {}, ...fields } = {}) {
  return { ...buildHomeListing(id, fields, community), commuteMinutes };
}

export function createCar({ id = 'car', ...fields } = {}) {
  return buildCarListing(id, fields);
}
