import * as en from './en';
import * as fr from './fr';
import { NAMESPACES, selectLanguage } from './i18n';
import { translateError } from './translateError';

/** Returns the `[dottedKey, text]` pairs of a nested resource. */
function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

// French has a plural category for millions that English lacks.
const listKeys = (resource) =>
  listEntries(resource)
    .map(([key]) => key)
    .filter((key) => !key.endsWith('_many'))
    .sort();

test.each(NAMESPACES)('the %s texts have the same keys in English and French', (namespace) => {
  expect(listKeys({ ...fr }[namespace])).toEqual(listKeys({ ...en }[namespace]));
});

test('selects the first supported language of the phone', () => {
  expect(selectLanguage([{ languageCode: 'br' }, { languageCode: 'fr' }, { languageCode: 'en' }])).toBe('fr');
});

test('selects English when the phone has no supported language', () => {
  expect(selectLanguage([{ languageCode: 'de' }])).toBe('en');
});

test('gives an unknown error code the general message', () => {
  expect(translateError({ code: 'added_in_a_later_version' })).toBe('Something went wrong. Please try again.');
});

test('words an unknown 404 as a missing record', () => {
  expect(translateError({ code: 'alert_not_found', status: 404 })).toBe('This no longer exists.');
});

test('no French line can start with a punctuation mark', () => {
  const breakableTexts = listEntries({ ...fr }).filter(([, text]) => / [?!:;%»]|« /.test(text));

  expect(breakableTexts).toEqual([]);
});
