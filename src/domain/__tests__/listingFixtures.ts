import { resolvePreferences } from '../preferences';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

export function createContext(preferences = {}, today = '2027-01-10') {
  return { preferences: resolvePreferences(preferences), today };
}

export function createHome({
  id = 'home',
  mode = 'buy',
  community = {},
  commuteMinutes = {},
  ...fields
} = {}) {
  return {
    type: 'home',
    id,
    mode,
    fields: {
      mode,
      communityId: 'community',
      price: 3_000_000,
      areaSqm: 89,
      createdAt: CREATED_AT,
      ...fields,
    },
    community: { name: id, ...community },
    commuteMinutes,
  };
}

export function createCar({ id = 'car', ...fields } = {}) {
  return {
    type: 'car',
    id,
    mode: 'car',
    fields: {
      brand: '大众',
      series: '帕萨特',
      guidePrice: 200_000,
      createdAt: CREATED_AT,
      ...fields,
    },
  };
}
