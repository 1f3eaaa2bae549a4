import {createI18n} from '.';
import {en} from './en';
import {ko} from './ko';

const BANNED_WORDS = /호재|유망|수혜|추천|매수|매도|수익|시세|buy|promising|profit/i;

function flattenTexts(translations: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

it.each([
  ['Korean', ko],
  ['English', en],
])('uses no recommendation or price word in %s', (_language, translations) => {
  expect(flattenTexts(translations).filter(([, text]) => BANNED_WORDS.test(text))).toEqual([]);
});

it('has the same keys in both languages, apart from English singular forms', () => {
  const koreanKeys = flattenTexts(ko).map(([key]) => key);
  const englishKeys = flattenTexts(en).map(([key]) => key);

  expect(englishKeys.filter(key => !key.endsWith('_one')).sort()).toEqual(koreanKeys.sort());
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const {PluralRules} = Intl;
  beforeEach(() => void Object.assign(Intl, {PluralRules: undefined}));
  afterEach(() => void Object.assign(Intl, {PluralRules}));

  it.each([
    ['en', 1, '1 month without news'],
    ['en', 14, '14 months without news'],
    ['ko', 1, '1개월째 소식 없음'],
  ] as const)('selects the %s plural form of %d', (language, count, expectedText) => {
    expect(createI18n(language).t('project.news.none', {count})).toBe(expectedText);
  });
});
