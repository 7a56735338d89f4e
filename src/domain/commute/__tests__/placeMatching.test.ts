import { getBaseName, matchCommunityPlace } from '../placeMatching';
import { getLocationFields } from '../places';

function createPlace(name, category = 'residential') {
  return { name, category, lat: 30, lng: 120 };
}

describe('getBaseName', () => {
  it.each([
    ['运河宸园二期（拱宸桥西）', '运河宸园'],
    ['富力城B区西区', '富力城'],
    ['望京西园三区', '望京西园'],
    ['翠苑小区', '翠苑'],
    ['东区', '东区'],
  ])('reduces %s to %s', (name, expectedName) => {
    expect(getBaseName(name)).toBe(expectedName);
  });
});

describe('matchCommunityPlace', () => {
  it('is certain of the only compound with the same name', () => {
    const places = [createPlace('翠苑', 'area'), createPlace('翠苑四区'), createPlace('翠苑小区')];
    expect(matchCommunityPlace('翠苑', places)).toEqual({ place: places[2], isCertain: true });
  });

  it('is not certain when two compounds have the name', () => {
    expect(
      matchCommunityPlace('幸福小区', [createPlace('幸福小区'), createPlace('幸福小区')]).isCertain,
    ).toBe(false);
  });

  it('is not certain of another section of the compound', () => {
    expect(matchCommunityPlace('翠苑四区', [createPlace('翠苑一区')]).isCertain).toBe(false);
  });

  it('does not match a school, a station or an office that merely contains the name', () => {
    const places = [
      createPlace('翠苑小学', 'school'),
      createPlace('翠苑', 'metro'),
      createPlace('翠苑物业', 'office'),
    ];
    expect(matchCommunityPlace('翠苑', places)).toBeNull();
  });
});

describe('getLocationFields', () => {
  const point = { lat: 30, lng: 120 };
  const station = { name: '蒋村', distanceM: 420 };

  it('leaves the metro fields alone without an accepted station', () => {
    expect(getLocationFields({ point }, { metroStation: '古荡' })).toEqual(point);
  });

  it('clears the line of a replaced station', () => {
    expect(
      getLocationFields({ point, station }, { metroStation: '古荡', metroLine: '3号线' }).metroLine,
    ).toBeNull();
  });

  it('keeps the line of the same station, however it was written', () => {
    expect(
      getLocationFields({ point, station }, { metroStation: '蒋村站', metroLine: '5号线' }),
    ).not.toHaveProperty('metroLine');
  });
});
