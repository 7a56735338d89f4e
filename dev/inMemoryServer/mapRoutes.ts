import type { GeoPoint } from '../../common/records/types';
import { FAKE_MAP_SERVICES } from '../../server/dev/fakeMapServices';
import type { OperationRoutes } from './route';

const { placeIndex, routingEngine } = FAKE_MAP_SERVICES;

function readPoint({ lat, lng }: Record<string, string>): GeoPoint {
  return { lat: Number(lat), lng: Number(lng) };
}

/** The same fixed places and routes as the dev server has without map data. */
export const mapRoutes = {
  calculateRoute: {
    method: 'post',
    path: '/routes',
    access: 'public',
    handle: ({ body }) => routingEngine.calculateRoute({ travelMode: 'driving', ...body }),
  },
  searchPlaces: {
    method: 'get',
    path: '/places',
    access: 'public',
    handle: async ({ query }) => ({
      places: await placeIndex.searchPlaces(query.q, query.lat ? readPoint(query) : undefined),
    }),
  },
  listLandmarks: {
    method: 'get',
    path: '/places/landmarks',
    access: 'public',
    handle: async ({ query }) => ({
      places: await placeIndex.listLandmarks(readPoint(query), Number(query.radiusM)),
    }),
  },
  findNearestMetroStation: {
    method: 'get',
    path: '/places/nearest-metro',
    access: 'public',
    handle: async ({ query }) => ({
      station: await placeIndex.findNearestMetroStation(readPoint(query)),
    }),
  },
} satisfies OperationRoutes;
