import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui';
import { ENEDIS_ACCOUNT_URL, ENEDIS_CONSENTS_URL } from '@/constants/externalUrls';

/**
 * What the user can do about a consent that Enedis refuses, a missing load curve or other off-peak hours.
 * @param {{ link: import('@/api/schema').components['schemas']['MeterLink'] }} props
 */
export function LinkNotices({ link: { status, hasDailyTotalsOnly, suggestedOffpeakWindows = [] } }) {
  const { t } = useTranslation('meter');
  const navigation = useNavigation();
  const windows = suggestedOffpeakWindows.map(({ start, end }) => `${start}–${end}`).join(', ');

  return (
    <>
      {status === 'pending' && (
        <Banner
          title={t('notices.alreadyShared.title')}
          message={t('notices.alreadyShared.message')}
          actionLabel={t('notices.openConsents')}
          onAction={() => Linking.openURL(ENEDIS_CONSENTS_URL)}
        />
      )}
      {suggestedOffpeakWindows.length > 0 && (
        <Banner
          tone="warning"
          icon="moon-outline"
          title={t('notices.offpeak.title')}
          message={t('notices.offpeak.message', { windows })}
          actionLabel={t('notices.offpeak.action')}
          onAction={() => navigation.navigate('TariffEditor', { offpeakWindows: suggestedOffpeakWindows })}
        />
      )}
      {status === 'active' && hasDailyTotalsOnly && (
        <Banner
          title={t('notices.dailyTotals.title')}
          message={t('notices.dailyTotals.message')}
          actionLabel={t('notices.openAccount')}
          onAction={() => Linking.openURL(ENEDIS_ACCOUNT_URL)}
        />
      )}
    </>
  );
}
