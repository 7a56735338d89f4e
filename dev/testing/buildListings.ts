const CREATED_AT = '2027-01-01T00:00:00.000Z';

export function buildHomeListing(id, fields = {}, community = {}) {
  const homeFields = {
    mode: 'buy',
    communityId: 'community',
    price: 3_000_000,
    areaSqm: 100,
    createdAt: CREATED_AT,
    ...fields,
  };
  return {
    type: 'home',
    id,
    mode: homeFields.mode,
    fields: homeFields,
    community: { name: '西溪云庐', ...community },
    commuteMinutes: {},
  };
}

export function buildCarListing(id, fields = {}) {
  const carFields = {
    brand: '大众',
    series: '帕萨特',
    guidePrice: 200_000,
    createdAt: CREATED_AT,
    ...fields,
  };
  return { type: 'car', id, mode: 'car', fields: carFields };
}

export function getIds(items) {
  return items.map(item => item.id);
}
