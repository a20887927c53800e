/** The cost of a period by band. Every amount is the server's, rounded so that the lines add up. */
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, ListRow, Pill, Row, Text } from '@/components/ui';
import { BAND_APPEARANCES } from '@/constants/bands';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePeriodName } from '@/hooks/usePeriodName';
import { roundBandEnergies } from '@/utils/consumptionItems';

function BandRow({ band, kWh, costEur, sharePct }) {
  const { t } = useTranslation('consumption');
  const { formatEuros, formatKWh, formatPercent } = useFormat();
  const { icon, tint, color } = BAND_APPEARANCES[band];
  return (
    <View accessible>
      <ListRow
        icon={icon}
        iconTint={tint}
        iconColor={color}
        title={t(`bands.${band}`)}
        subtitle={`${formatKWh(kWh, 2)} · ${formatPercent(sharePct / 100)}`}
        badge={
          <Text variant="heading" style={styles.bandCost}>
            {formatEuros(costEur)}
          </Text>
        }
      />
    </View>
  );
}

function AmountRow({ label, detail, amountEur, isTotal = false }) {
  const { formatEuros } = useFormat();
  const amount = formatEuros(amountEur);
  return (
    <Row accessible role="group" aria-label={[label, detail, amount].filter(Boolean).join(', ')}>
      <Row gap={SPACING.sm} align="baseline" wrap style={styles.amountLabel}>
        <Text variant={isTotal ? 'heading' : 'body'}>{label}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </Row>
      <Text variant={isTotal ? 'value' : 'strong'}>{amount}</Text>
    </Row>
  );
}

/** The bands, the energy subtotal, the standing charge and the total of `consumption`. */
export function BillCard({ consumption: { totals, period }, style }) {
  const { t } = useTranslation('consumption');
  const { formatKWh } = useFormat();
  const { formatPeriod } = usePeriodName();
  const { bill } = totals;

  return (
    <Card style={[styles.card, style]}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {formatPeriod(period)}
        </Text>
        {totals.estimateReasons.length > 0 && <Pill label={t('estimate.label')} tint="tintBlue" />}
      </Row>
      {roundBandEnergies(bill.bands).map((bandTotal) => (
        <Fragment key={bandTotal.band}>
          <BandRow {...bandTotal} />
          <Divider />
        </Fragment>
      ))}
      <View style={styles.amounts}>
        <AmountRow label={t('bill.energy')} detail={formatKWh(totals.kWhImported, 2)} amountEur={bill.energyEur} />
        <AmountRow label={t('bill.standingCharge')} amountEur={bill.standingChargeEur} />
        <AmountRow label={t('bill.total')} amountEur={bill.totalEur} isTotal />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  bandCost: { marginLeft: 'auto' },
  amounts: { gap: SPACING.sm, marginTop: SPACING.md },
  amountLabel: { flex: 1 },
});
