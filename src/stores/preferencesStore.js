/** Settings of this phone, kept across accounts. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `language` is 'en', 'fr' or 'system'. `useLanguagePreference` loads the stored value. */
export const usePreferencesStore = create(
  persist(() => ({ language: 'system' }), {
    name: 'voltine.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** @param {'en' | 'fr' | 'system'} language */
export function setLanguagePreference(language) {
  usePreferencesStore.setState({ language });
}
