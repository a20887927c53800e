import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';

import { LegendItem } from '@/components/charts/LegendItem';
import { Row, Text } from '@/components/ui';
import { BAND_APPEARANCES } from '@/constants/bands';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';

const CHART_SIZE = 146;
// The library leaves this margin around the ring.
const CHART_MARGIN = 8;
const MAX_LARGE_TOTAL_LENGTH = 8;

/**
 * The bill of `totals` as a ring around its total, beside a legend of its amounts.
 * @param {{ totals: import('@/api/schema').components['schemas']['Totals'] }} props
 */
export function CostDonut({ totals: { bill, kWhImported } }) {
  const { t } = useTranslation('consumption');
  const { colors } = useTheme();
  const { formatEuros, formatKWh } = useFormat();
  const hasLargeText = useHasLargeText();
  const total = formatEuros(bill.totalEur);
  const energy = formatKWh(kWhImported, 0);

  const bandSlices = bill.bands
    .map(({ band, costEur }) => ({ label: t(`bands.${band}`), costEur, colorName: BAND_APPEARANCES[band].color }))
    .reverse();
  const slices = [
    ...bandSlices,
    { label: t('bill.standingCharge'), costEur: bill.standingChargeEur, colorName: 'muted' },
  ];

  // The ring has a fixed size, so the text inside it does not scale.
  const centerLabel = (
    <>
      <Text variant={total.length > MAX_LARGE_TOTAL_LENGTH ? 'strong' : 'heading'} allowFontScaling={false}>
        {total}
      </Text>
      <Text variant="axis" color="textSecondary" allowFontScaling={false}>
        {energy}
      </Text>
    </>
  );

  return (
    <Row gap={14} justify="center" wrap>
      <View style={styles.chart}>
        <DonutChart
          data={slices}
          valueKey="costEur"
          labelKey="label"
          colors={slices.map(({ colorName }) => colors[colorName])}
          width={CHART_SIZE}
          height={CHART_SIZE}
          innerRadiusRatio={0.74}
          sliceSeparator={{ color: colors.card, width: 3 }}
          theme={{ background: colors.transparent }}
          legend={false}
          centerLabel={centerLabel}
          accessibilityLabel={[t('bill.total'), total, energy].join(', ')}
        />
      </View>
      <View style={[styles.legend, hasLargeText && styles.fullWidth]}>
        {slices.map(({ label, costEur, colorName }) => (
          <Row key={label} gap={SPACING.xs} accessible role="group" aria-label={`${label}, ${formatEuros(costEur)}`}>
            <LegendItem color={colorName} label={label} style={styles.legendItem} />
            <Text variant="strong">{formatEuros(costEur)}</Text>
          </Row>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { margin: -CHART_MARGIN },
  legend: { flexGrow: 1, flexBasis: 150, gap: SPACING.md },
  fullWidth: { flexBasis: '100%' },
  legendItem: { flex: 1 },
});
