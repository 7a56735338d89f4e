import { TEN_THOUSAND } from '../../../../common/parsers/number';
import { FIELD_RULES } from '../../../../common/records/fieldRules';
import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { joinCarRecords, joinHomeRecords } from '../../listings/buildListings';
import { EMPTY_RECORDS } from '../../records/workspaceRecords';
import { changeCondition, parseCar } from '../carForm';
import { changeCity, nameNewCommunity, pickSavedCommunity } from '../communityForm';
import { CAR_FIELDS, HOME_FIELDS } from '../formFields';
import { createFormValues } from '../formValues';
import { applyPrefill, buildListingEdits, createListingForm } from '../listingForm';
import { NOW, saveEdits } from './recordFixtures';

const BLANK_FORM = createFormValues({ cityCode: '330100' }, TEN_THOUSAND);
const NEW_HOME = { name: '西溪云庐', price: '378', areaSqm: '89' };
const COMMUNITY = buildCommunity('community', { metroStation: '蒋村' });

function submitForm(mode, initialValues, changes, records = EMPTY_RECORDS) {
  const submission = {
    mode,
    listingId: 'listing',
    initialValues,
    values: { ...initialValues, ...changes },
  };
  return saveEdits(buildListingEdits(submission, records), records);
}

function openListing(records) {
  const [listing] = [
    ...joinHomeRecords([...records.home.values()], records),
    ...joinCarRecords([...records.car.values()]),
  ];
  return createListingForm(listing, TEN_THOUSAND);
}

function prefillForm(mode, values, community = {}, savedCommunities = []) {
  return applyPrefill(
    mode,
    BLANK_FORM,
    { values, community, sourceText: '', spans: [] },
    savedCommunities,
  );
}

it.each([
  ['home', [...HOME_FIELDS.buy, ...HOME_FIELDS.rent, 'mode', 'communityId']],
  ['car', CAR_FIELDS.new],
])('edits every stored field of a %s', (type, editedFields) => {
  const otherFields = Object.keys(FIELD_RULES[type]).filter(field => !editedFields.includes(field));
  expect(otherFields).toEqual(['createdAt', 'deletedAt', 'purgedAt', 'extraCosts']);
});

describe('saving', () => {
  it('stores a rent as the price, in CNY', () => {
    const { home } = submitForm('rent', BLANK_FORM, { ...NEW_HOME, rent: '2900' });
    expect(home.get('listing').fields).toMatchObject({ mode: 'rent', price: 2_900 });
  });

  it('keeps what another device changed while the editor was open', () => {
    const records = saveEdits([COMMUNITY, buildHome('listing', 'community')]);
    const syncedRecords = saveEdits(
      [
        buildCommunity('community', { metroStation: '五常' }),
        buildHome('listing', 'community', { price: 2_500_000 }),
      ],
      records,
    );
    const { home, community } = submitForm(
      'buy',
      openListing(records),
      { notes: '采光好' },
      syncedRecords,
    );
    expect(home.get('listing').fields).toMatchObject({ price: 2_500_000, notes: '采光好' });
    expect(community.get('community').fields.metroStation).toBe('五常');
  });

  it('changes no record if the form is untouched', () => {
    const records = saveEdits([
      buildCommunity('community', { lat: 30.123456789012, lng: 120.987654321098 }),
      buildHome('listing', 'community', {
        areaSqm: 100 / 3,
        notes: ' padded ',
        extraCosts: [{ label: '补贴', amount: -500, period: 'monthly' }],
      }),
    ]);
    expect(submitForm('buy', openListing(records), {}, records)).toEqual(records);
  });

  it('clears a field that the user emptied', () => {
    const records = saveEdits([buildCar('listing', { dealer: '滨江店' })]);
    expect(
      submitForm('car', openListing(records), { dealer: '' }, records).car.get('listing').fields
        .dealer,
    ).toBeNull();
  });
});

describe('communities', () => {
  it('links a typed name to the saved community and fills its blanks', () => {
    const { community } = submitForm(
      'buy',
      BLANK_FORM,
      { ...NEW_HOME, buildYear: '2014' },
      saveEdits([COMMUNITY]),
    );
    expect([...community.values()]).toMatchObject([
      { fields: { metroStation: '蒋村', buildYear: 2014 } },
    ]);
  });

  it('keeps both values if a new community contradicts its namesake', () => {
    const { community } = submitForm(
      'buy',
      BLANK_FORM,
      { ...NEW_HOME, metroStation: '五常' },
      saveEdits([COMMUNITY]),
    );
    expect([...community.values()].map(({ fields }) => fields.metroStation)).toEqual([
      '蒋村',
      '五常',
    ]);
  });

  it('restores a linked community that another device deleted', () => {
    const records = saveEdits([
      buildCommunity('community', { deletedAt: NOW }),
      buildHome('listing', 'community'),
    ]);
    expect(
      submitForm('buy', openListing(records), {}, records).community.get('community').fields
        .deletedAt,
    ).toBeNull();
  });

  it('carries typed values into the blanks of a picked community', () => {
    const changes = pickSavedCommunity(
      { ...BLANK_FORM, metroStation: '五常', buildYear: '2014' },
      COMMUNITY,
    );
    expect(changes).toMatchObject({ metroStation: '蒋村', buildYear: '2014' });
  });

  it('carries nothing from one saved community to another', () => {
    const linkedForm = { ...BLANK_FORM, ...pickSavedCommunity(BLANK_FORM, COMMUNITY) };
    expect(pickSavedCommunity(linkedForm, buildCommunity('other')).metroStation).toBe('');
    expect(nameNewCommunity(linkedForm, '新小区')).toMatchObject({
      metroStation: '',
      cityCode: '330100',
      linkedCommunity: null,
    });
  });

  it('clears the district when the city changes', () => {
    expect(changeCity({ ...BLANK_FORM, district: '西湖区' }, { cityCode: '310000' }).district).toBe(
      '',
    );
  });
});

describe('used cars', () => {
  const USED_CAR = { ...BLANK_FORM, isUsed: 'true', askingPrice: '12.8' };

  it('stores an asking price alone as the guide price', () => {
    expect(parseCar(USED_CAR)).toMatchObject({ guidePrice: 128_000, discount: null });
  });

  it('stores both prices as guide price and discount', () => {
    expect(parseCar({ ...USED_CAR, newCarPrice: '20' })).toMatchObject({
      guidePrice: 200_000,
      discount: 72_000,
    });
  });

  it('opens with the prices that were entered', () => {
    const records = saveEdits([buildCar('listing', { isUsed: true, discount: 72_000 })]);
    expect(openListing(records)).toMatchObject({ askingPrice: '12.8', newCarPrice: '20' });
  });

  it('keeps the price to pay when the condition changes', () => {
    expect(
      changeCondition({ ...BLANK_FORM, guidePrice: '20', discount: '20000' }, true),
    ).toMatchObject({ askingPrice: '18', newCarPrice: '20' });
    expect(changeCondition({ ...USED_CAR, newCarPrice: '20' }, false)).toMatchObject({
      guidePrice: '20',
      discount: '72,000',
    });
  });
});

describe('text import', () => {
  it('marks the extracted fields, and not the default city', () => {
    const form = prefillForm('rent', { price: 2_900 }, { name: '龙泽苑' });
    expect(form).toMatchObject({
      rent: '2,900',
      name: '龙泽苑',
      cityCode: '330100',
      extractedFields: ['rent', 'name'],
    });
  });

  it('links a saved community, fills its blanks and overwrites nothing', () => {
    const form = prefillForm(
      'buy',
      {},
      { name: '西溪云庐', metroStation: '五常', buildYear: 2014 },
      [COMMUNITY],
    );
    expect(form).toMatchObject({
      linkedCommunity: { id: 'community' },
      metroStation: '蒋村',
      buildYear: '2014',
      extractedFields: ['name', 'buildYear'],
    });
  });

  it('leaves the city blank if the district is in other cities than the default', () => {
    expect(prefillForm('buy', {}, { district: '朝阳区' }).cityCode).toBe('');
  });

  it('fills body and power type from the series', () => {
    expect(prefillForm('car', { series: '帕萨特' })).toMatchObject({
      brand: '大众',
      bodyType: 'sedan',
      powerType: 'petrol',
    });
  });

  it('keeps an extracted power type', () => {
    expect(prefillForm('car', { series: '帕萨特', powerType: 'phev' }).powerType).toBe('phev');
  });
});
