import sortBy from 'lodash/sortBy';

import { normalizeText } from '../../../common/normalizeText';
import type { PlaceCategory } from '../../../common/places';
import type { Place } from './places';

export interface PlaceMatch {
  place: Place;
  /** The only residential place with exactly the community's name. Any other match needs a look. */
  isCertain: boolean;
}

/** In order of preference. Flats are also sold in towers that the map lists as offices. */
const HOME_CATEGORIES: PlaceCategory[] = ['residential', 'area', 'other', 'office'];

const MIN_BASE_NAME_LENGTH = 2;
const BRACKETED_TEXT_PATTERN = /\([^)]*\)/g;
const SUFFIX_PATTERN = /(小区|社区|[一二三四五六七八九十\d]+(期|区|号楼|栋|幢)|[东西南北a-z]区)+$/;

/** A compound's name without its phase or section, which listings and maps write differently. */
export function getBaseName(name: string): string {
  const fullName = normalizeText(name);
  const baseName = fullName.replace(BRACKETED_TEXT_PATTERN, '').replace(SUFFIX_PATTERN, '');
  return baseName.length >= MIN_BASE_NAME_LENGTH ? baseName : fullName;
}

function getComparableName(name: string): string {
  return normalizeText(name).replace(/(小区|社区)$/, '');
}

/** Picks the search result that most likely is the community named `communityName`. */
export function matchCommunityPlace(
  communityName: string,
  places: readonly Place[],
): PlaceMatch | null {
  const hasSameName = (place: Place) =>
    getComparableName(place.name) === getComparableName(communityName);
  const hasSameBaseName = (place: Place) => getBaseName(place.name) === getBaseName(communityName);
  // 翠苑小学 contains 翠苑 but is not it, whereas 万科翠苑 may be.
  const candidates = places.filter(
    place =>
      HOME_CATEGORIES.includes(place.category) &&
      (place.category === 'residential' || hasSameBaseName(place)),
  );
  const [place] = sortBy(candidates, [
    candidate => !hasSameName(candidate),
    candidate => !hasSameBaseName(candidate),
    candidate => HOME_CATEGORIES.indexOf(candidate.category),
  ]);
  if (!place) return null;
  const namesakes = candidates.filter(
    candidate => candidate.category === 'residential' && hasSameName(candidate),
  );
  return { place, isCertain: namesakes.length === 1 };
}
