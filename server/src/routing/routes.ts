import { z } from 'zod';
import { TRAVEL_MODES } from '../../../common/records/enums';
import { defineRoute } from '../http/route';
import { pointSchema } from '../places/schemas';

const routeSchema = z
  .object({
    durationMin: z.int().meta({ description: 'An estimate; driving assumes rush hour' }),
    distanceKm: z.number(),
    polyline: z.string().meta({ description: 'An encoded polyline of precision 5' }),
  })
  .meta({ id: 'Route' });

export const routingRoutes = [
  defineRoute({
    operationId: 'calculateRoute',
    summary: 'Calculate the route between two WGS-84 points',
    method: 'post',
    path: '/routes',
    access: 'public',
    rateLimit: 'routes',
    body: z.object({
      origin: pointSchema,
      destination: pointSchema,
      travelMode: z.enum(TRAVEL_MODES).optional(),
    }),
    response: routeSchema,
    errors: ['noRoadNearby', 'noRoute', 'routeTooLong', 'mapDataUnavailable'],
    handle: ({ context, body: { origin, destination, travelMode = 'driving' } }) =>
      context.routingEngine.calculateRoute({ origin, destination, travelMode }),
  }),
];
