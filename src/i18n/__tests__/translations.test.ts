import { findDeviceLanguage } from '../createI18n';
import { en } from '../en/translation';
import { zh } from '../zh/translation';

function flattenStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const getKeys = translation =>
  flattenStrings(translation)
    .map(([key]) => key)
    .sort();

/** A singular form may leave its count out, as in "Listing deleted". */
function getPlaceholders(translation) {
  const strings = flattenStrings(translation).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(
    strings.map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );
}

test('both languages have the same keys', () => {
  expect(getKeys(zh)).toEqual(getKeys(en));
});

test('both languages have the same placeholders', () => {
  expect(getPlaceholders(zh)).toEqual(getPlaceholders(en));
});

test.each([
  ['zh', zh],
  ['en', en],
])('in %s, a Settings row has the title of the screen that it opens', (_language, strings) => {
  expect(strings.settings).toMatchObject({
    account: strings.account.title,
    communities: strings.community.title,
    loanTerms: strings.costs.loanTerms.title,
    purchaseTaxTable: strings.costs.taxTable.title,
    weights: strings.scoring.weights.title,
    workspaces: strings.sync.workspace.title,
  });
});

test.each([
  [['zh-Hans-CN', 'en-US'], 'zh'],
  [['fr-FR', 'zh-TW'], 'zh'],
  [['en-GB', 'zh-CN'], 'en'],
  [['ja-JP'], 'en'],
])('a device with %j gets %s', (languageTags, expectedLanguage) => {
  expect(findDeviceLanguage(languageTags)).toBe(expectedLanguage);
});
