import { z } from 'zod';
import { defineRoute } from '../http/route';
import {
  landmarkQuerySchema,
  metroStationSchema,
  placeListSchema,
  pointQuerySchema,
  searchQuerySchema,
} from './schemas';

export const placeRoutes = [
  defineRoute({
    operationId: 'searchPlaces',
    summary: 'Find places whose name contains q, within about 100 km of the point if one is given',
    method: 'get',
    path: '/places',
    access: 'public',
    rateLimit: 'places',
    query: searchQuerySchema,
    response: placeListSchema,
    errors: ['mapDataUnavailable'],
    handle: async ({ context, query: { q, lat, lng } }) => {
      const center = lat === undefined || lng === undefined ? undefined : { lat, lng };
      return { places: await context.placeIndex.searchPlaces(q, center) };
    },
  }),
  defineRoute({
    operationId: 'listLandmarks',
    summary: 'List well-known places spread around a point, to label a map',
    method: 'get',
    path: '/places/landmarks',
    access: 'public',
    rateLimit: 'places',
    query: landmarkQuerySchema,
    response: placeListSchema,
    errors: ['mapDataUnavailable'],
    handle: async ({ context, query: { lat, lng, radiusM } }) => ({
      places: await context.placeIndex.listLandmarks({ lat, lng }, radiusM),
    }),
  }),
  defineRoute({
    operationId: 'findNearestMetroStation',
    summary: 'Find the nearest metro station within 10 km of a point',
    method: 'get',
    path: '/places/nearest-metro',
    access: 'public',
    rateLimit: 'places',
    query: pointQuerySchema,
    response: z.object({ station: metroStationSchema.nullable() }),
    errors: ['mapDataUnavailable'],
    handle: async ({ context, query }) => ({
      station: await context.placeIndex.findNearestMetroStation(query),
    }),
  }),
];
