import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, LinkCard } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { hasReadings } from '@/utils/consumptionItems';

import { BillCard } from './BillCard';

/** The bill of `consumption`, its exported energy, and the reasons for which it is an estimate. */
export function PeriodTotals({ consumption, style }) {
  const { t } = useTranslation('consumption');
  const navigation = useNavigation();
  const { formatKWh } = useFormat();
  const { kWhExported, estimateReasons } = consumption.totals;

  return (
    <View style={[styles.container, style]}>
      {hasReadings(consumption.totals) && <BillCard consumption={consumption} />}
      {kWhExported !== null && (
        <LinkCard
          tint="tintGreen"
          icon="arrow-redo"
          iconColor="positive"
          title={t('export.title', { energy: formatKWh(kWhExported, 2) })}
          subtitle={t('export.subtitle')}
        />
      )}
      {estimateReasons.includes('earlier_price') && (
        <Banner
          message={t('estimate.earlierPrice')}
          actionLabel={t('estimate.enterEarlierPrice')}
          onAction={() => navigation.navigate('TariffEditor', { isEarlierPrice: true })}
        />
      )}
      {estimateReasons.includes('daily_total') && <Banner message={t('estimate.dailyTotal')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
