import { runInNewContext } from 'node:vm';

import { createI18n } from './i18n';
import { INTERFACE_LANGUAGES } from './interfaceLanguage';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** The app replaces this context's `Intl.PluralRules`. */
const IcuPluralRules = runInNewContext('Intl.PluralRules');

function flattenTexts(node, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function getTexts(language) {
  return new Map(flattenTexts(createI18n().getResourceBundle(language, 'translation')));
}

/** A form that stands for exactly one or two may spell its count out. */
function getPlaceholders(key, text = '') {
  const placeholders = [...new Set(text.match(/{{.*?}}/g))].sort();
  const isCountOptional = /_(one|two)$/.test(key);
  return placeholders.filter((name) => !(isCountOptional && /^{{count\b/.test(name)));
}

const englishTexts = getTexts('en');

describe.each(INTERFACE_LANGUAGES)('%s', (language) => {
  const texts = getTexts(language);

  it('has the English keys, with every plural form that it needs', () => {
    const { pluralCategories } = new IcuPluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the English placeholders', () => {
    const mismatchedTexts = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      return getPlaceholders(key, text).join() !== getPlaceholders(key, englishText).join();
    });

    expect(mismatchedTexts).toEqual([]);
  });
});

describe('without Intl.PluralRules and Intl.Locale, as on Hermes', () => {
  const { PluralRules, Locale } = Intl;
  let createHermesI18n;

  beforeAll(() => {
    Object.assign(Intl, { PluralRules: undefined, Locale: undefined });
    jest.isolateModules(() => {
      createHermesI18n = jest.requireActual('./i18n').createI18n;
    });
  });

  afterAll(() => Object.assign(Intl, { PluralRules, Locale }));

  it.each(INTERFACE_LANGUAGES)('selects the same forms as ICU in %s', (language) => {
    const counts = [...Array(1125).keys(), 7.5, 20_000, 1_000_000];
    const selectForms = (rules) => counts.map((count) => rules.select(count));

    expect(selectForms(new Intl.PluralRules(language))).toEqual(
      selectForms(new IcuPluralRules(language)),
    );
  });

  it.each([
    ['pl', 22, '22 wpisy'],
    ['pl', 12, '12 wpisów'],
    ['ar', 2, 'قيدان'],
    ['fr', 0, '0 entrée'],
  ])('counts in %s: %i', (language, count, expectedText) => {
    expect(createHermesI18n(language).t('common.entryCount', { count })).toBe(expectedText);
  });

  it('knows that Arabic runs right to left', () => {
    expect(createHermesI18n('ar').dir()).toBe('rtl');
  });
});
