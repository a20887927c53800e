import { useTranslation } from 'react-i18next';

import { useFeatures } from './useFeatures';

/**
 * Returns the texts that tell a home without readings what to do next.
 * @param {import('@/api/schema').components['schemas']['MeterLinkStatus']} [meterLinkStatus]
 */
export function useMeterPrompt(meterLinkStatus) {
  const { t } = useTranslation('meter');
  const isLinkOffered = useFeatures().data?.meterLink ?? true;
  const state = isLinkOffered ? (meterLinkStatus ?? 'unlinked') : 'unavailable';
  return {
    title: t(`prompt.${state}.title`),
    message: t(`prompt.${state}.message`),
    actionLabel: t(`prompt.${state}.action`),
  };
}
