import { CommunityIndex } from '../matching';
import { getBlankFieldValues, hasConflictingValues } from '../sharedFields';

const HANGZHOU = '330100';

function findMatchId(savedFields, key) {
  const communities = savedFields.map((fields, id) => ({
    id,
    fields: { name: '万科城A区', cityCode: HANGZHOU, ...fields },
  }));
  return new CommunityIndex(communities).findMatch({
    name: '万科城A区',
    cityCode: HANGZHOU,
    ...key,
  })?.id;
}

describe('findMatch', () => {
  it('ignores the case, width and spaces of a name', () => {
    expect(findMatchId([{}], { name: ' 万科城 ａ区' })).toBe(0);
  });

  it('does not match across cities', () => {
    expect(findMatchId([{}], { cityCode: '310000' })).toBeUndefined();
  });

  it('does not match across districts', () => {
    expect(findMatchId([{ district: '西湖区' }], { district: '余杭区' })).toBeUndefined();
  });

  it('matches a district without its suffix', () => {
    expect(findMatchId([{ district: '西湖区' }], { district: '西湖' })).toBe(0);
  });

  it.each([
    [{ district: '西湖区' }, {}],
    [{}, { district: '西湖区' }],
  ])('matches if one district is blank: %j and %j', (saved, key) => {
    expect(findMatchId([saved], key)).toBe(0);
  });

  it('prefers the equal district to a blank one', () => {
    expect(findMatchId([{}, { district: '西湖区' }], { district: '西湖区' })).toBe(1);
  });

  it('does not guess between two districts', () => {
    expect(findMatchId([{ district: '西湖区' }, { district: '余杭区' }], {})).toBeUndefined();
  });
});

describe('shared fields', () => {
  it('fills blanks and overwrites nothing', () => {
    const current = { metroStation: '蒋村', street: null, metroDistanceM: 0 };
    const incoming = {
      metroStation: '五常',
      street: '文二西路',
      metroDistanceM: 420,
      buildYear: 2014,
    };
    expect(getBlankFieldValues(current, incoming)).toEqual({ street: '文二西路', buildYear: 2014 });
  });

  it('takes no line or distance that describes another station', () => {
    const incoming = { metroStation: '五常', metroLine: '5号线', metroDistanceM: 420 };
    expect(getBlankFieldValues({ metroStation: '蒋村' }, incoming)).toEqual({});
  });

  it('takes the distance to the same station, however its name ends', () => {
    const incoming = { metroStation: '蒋村地铁站', metroDistanceM: 420 };
    expect(getBlankFieldValues({ metroStation: '蒋村' }, incoming)).toEqual({
      metroDistanceM: 420,
    });
  });

  it('takes no rating that describes another school', () => {
    const incoming = { schoolDistrict: '学军小学', schoolRating: 5 };
    expect(getBlankFieldValues({ schoolDistrict: '文三街小学' }, incoming)).toEqual({});
  });

  it('finds a conflict only where both sides have a value', () => {
    expect(hasConflictingValues({ buildYear: 2014 }, { buildYear: null, street: '文二西路' })).toBe(
      false,
    );
    expect(hasConflictingValues({ buildYear: 2014 }, { buildYear: 2015 })).toBe(true);
  });
});
