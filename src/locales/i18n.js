/** The i18next instance, with one namespace per feature. */
// Hermes has no Intl.PluralRules, without which i18next applies the English rule to French.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as fr from './fr';

const RESOURCES = { en: { ...en }, fr: { ...fr } };
const DEFAULT_LANGUAGE = 'en';

export const NAMESPACES = Object.keys(en);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/**
 * Returns the first of the phone's languages that the app has.
 * @param {import('expo-localization').Locale[]} systemLocales In order of preference.
 */
export function selectLanguage(systemLocales) {
  return systemLocales.find(({ languageCode }) => languageCode in RESOURCES)?.languageCode ?? DEFAULT_LANGUAGE;
}
