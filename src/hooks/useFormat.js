import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { createDateFormatters } from '@/utils/dateFormat';
import { createNumberFormatters } from '@/utils/numberFormat';

import { useHome } from './useHome';

const DEFAULT_TIME_ZONE = 'Europe/Paris';

/** Returns the number and date formatters for the current language and the home's time zone. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const { language } = i18n;
  // Reads the cache only: the signed-in navigator fetches the home.
  const timeZone = useHome({ enabled: false }).data?.timeZone ?? DEFAULT_TIME_ZONE;

  return useMemo(
    () => ({
      ...createNumberFormatters(language),
      ...createDateFormatters({ language, timeZone, clock, t }),
      language,
      timeZone,
    }),
    [language, timeZone, clock, t],
  );
}
