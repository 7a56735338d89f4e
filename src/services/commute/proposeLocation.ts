import type { AxiosInstance } from 'axios';

import { getCityByCode } from '../../../common/catalogs/cities';
import { normalizeText } from '../../../common/normalizeText';
import type { CommunityValues } from '../../../common/records/types';
import { getBaseName, matchCommunityPlace } from '../../domain/commute/placeMatching';
import type { PickedLocation } from '../../domain/commute/places';
import { findCityCodeAt } from '../../domain/geo/cityLocator';
import { fetchNearestMetroStation, fetchPlaces } from './mapApi';

export interface LocationProposal extends PickedLocation {
  isCertain: boolean;
}

/** Searches the community's city for its name. Resolves to null if nothing there matches. */
export async function proposeLocation(
  client: AxiosInstance,
  { name, cityCode, metroStation, metroDistanceM }: CommunityValues,
  signal: AbortSignal,
): Promise<LocationProposal | null> {
  const city = cityCode ? getCityByCode(cityCode) : undefined;
  for (const query of new Set([normalizeText(name), getBaseName(name)])) {
    const places = await fetchPlaces(client, query, city?.center ?? null, signal);
    const match = matchCommunityPlace(
      name,
      places.filter(place => !city || findCityCodeAt(place) === city.code),
    );
    if (!match) continue;
    const point = { lat: match.place.lat, lng: match.place.lng };
    const lacksMetro = !metroStation && metroDistanceM == null;
    const station = lacksMetro ? await fetchNearestMetroStation(client, point, signal) : null;
    // Without a city, the match may be a namesake anywhere in the country.
    return {
      point,
      placeName: match.place.name,
      station: station ?? undefined,
      isCertain: match.isCertain && !!city,
    };
  }
  return null;
}
