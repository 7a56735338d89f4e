import { z } from 'zod';
import { normalizeText } from '../../../common/normalizeText';
import {
  MAX_LANDMARK_RADIUS_M,
  MAX_PLACE_QUERY_LENGTH,
  PLACE_CATEGORIES,
} from '../../../common/places';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

/** Unlike z.coerce, this does not read an empty parameter as 0. */
function defineNumberParameter(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    value => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

export const pointSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'Point' });

export const pointQuerySchema = z.object({
  lat: defineNumberParameter(latitudeSchema),
  lng: defineNumberParameter(longitudeSchema),
});

export const searchQuerySchema = pointQuerySchema
  .partial()
  .extend({
    q: z
      .string()
      .max(MAX_PLACE_QUERY_LENGTH)
      .refine(text => normalizeText(text) !== '', 'must not be blank')
      .refine(text => !text.includes('\0'), 'must not contain U+0000'),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must be given together',
  );

export const landmarkQuerySchema = pointQuerySchema.extend({
  radiusM: defineNumberParameter(z.number().min(1).max(MAX_LANDMARK_RADIUS_M)),
});

const placeSchema = z
  .object({ name: z.string(), category: z.enum(PLACE_CATEGORIES), ...pointSchema.shape })
  .meta({ id: 'Place' });

export const placeListSchema = z.object({ places: z.array(placeSchema) });

export const metroStationSchema = z
  .object({
    name: z.string(),
    ...pointSchema.shape,
    distanceM: z.int().meta({ description: 'In a straight line' }),
  })
  .meta({ id: 'MetroStation' });
