import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

/**
 * Explains each reason for which a cost is an estimate.
 * @param {{ reasons: import('@/api/schema').components['schemas']['EstimateReason'][] }} props
 */
export function EstimateBanners({ reasons }) {
  const { t } = useTranslation('consumption');
  const navigation = useNavigation();
  return (
    <>
      {reasons.includes('earlier_price') && (
        <Banner
          message={t('estimate.earlierPrice')}
          actionLabel={t('estimate.enterEarlierPrice')}
          onAction={() => navigation.navigate('TariffEditor', { isEarlierPrice: true })}
        />
      )}
      {reasons.includes('daily_total') && <Banner message={t('estimate.dailyTotal')} />}
    </>
  );
}
