import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { i18n, selectLanguage } from '@/locales/i18n';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Applies the chosen language, or else the phone's. Returns whether the stored choice is loaded. */
export function useLanguagePreference() {
  const systemLanguage = selectLanguage(useLocales());
  const preference = usePreferencesStore((state) => state.language);
  const language = preference === 'system' ? systemLanguage : preference;
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    usePreferencesStore.persist.rehydrate().then(() => setIsLoaded(true));
  }, []);

  useEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return isLoaded;
}
