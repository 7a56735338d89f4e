import type { RecordFields } from '../common/records/types';
import type { RecordEdit } from '../src/domain/records/types';

export const OFFICE_POINT = { lat: 30.2802, lng: 120.0238 };

export function buildCommunity(
  id: string,
  fields: Partial<RecordFields<'community'>> = {},
): RecordEdit {
  return { type: 'community', id, fields: { name: '西溪云庐', cityCode: '330100', ...fields } };
}

export function buildHome(
  id: string,
  communityId: string,
  fields: Partial<RecordFields<'home'>> = {},
): RecordEdit {
  return {
    type: 'home',
    id,
    fields: { mode: 'buy', communityId, price: 3_000_000, areaSqm: 89, ...fields },
  };
}

export function buildCar(id: string, fields: Partial<RecordFields<'car'>> = {}): RecordEdit {
  return {
    type: 'car',
    id,
    fields: { brand: '大众', series: '帕萨特', guidePrice: 200_000, ...fields },
  };
}

export function buildDestination(
  id: string,
  fields: Partial<RecordFields<'destination'>> = {},
): RecordEdit {
  return { type: 'destination', id, fields: { name: 'Office', ...OFFICE_POINT, ...fields } };
}
