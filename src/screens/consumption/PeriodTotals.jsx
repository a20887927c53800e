import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EstimateBanners } from '@/components/EstimateBanners';
import { LinkCard } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { hasReadings } from '@/utils/consumptionItems';

import { BillCard } from './BillCard';

/** The bill of `consumption`, its exported energy, and the reasons for which it is an estimate. */
export function PeriodTotals({ consumption, style }) {
  const { t } = useTranslation('consumption');
  const { formatKWh } = useFormat();
  const { kWhExported, estimateReasons } = consumption.totals;

  return (
    <View style={[styles.container, style]}>
      {hasReadings(consumption.totals) && <BillCard consumption={consumption} />}
      {kWhExported > 0 && (
        <LinkCard
          tint="tintGreen"
          icon="arrow-redo"
          iconColor="positive"
          title={t('export.title', { energy: formatKWh(kWhExported, 2) })}
          subtitle={t('export.subtitle')}
        />
      )}
      <EstimateBanners reasons={estimateReasons} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
