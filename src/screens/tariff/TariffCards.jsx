/** The read-only cards of the Tariff screen. */
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Pill, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { RATE_DIGIT_COUNT } from '@/utils/tariffValues';

const PRICE_ROWS = [
  { field: 'baseRate', icon: 'flash', iconTint: 'tintYellow', iconColor: 'peak' },
  { field: 'peakRate', icon: 'sunny', iconTint: 'tintYellow', iconColor: 'peak' },
  { field: 'offpeakRate', icon: 'moon', iconTint: 'tintPurple', iconColor: 'offpeak' },
  { field: 'exportRate', icon: 'arrow-up', iconTint: 'tintGreen', iconColor: 'positive' },
  { field: 'standingChargeMonthly', icon: 'calendar-outline', isMonthly: true },
];

/** A row for each price that `tariff` has. */
export function TariffPricesCard({ tariff }) {
  const { t } = useTranslation('tariff');
  const { formatEuros } = useFormat();
  return (
    <ListCard>
      {PRICE_ROWS.filter(({ field }) => tariff[field] !== null).map(({ field, isMonthly, ...iconProps }) => (
        <ListRow
          key={field}
          title={t(`priceNames.${field}`)}
          subtitle={t(isMonthly ? 'perMonth' : 'perKWh')}
          right={<Text variant="value">{formatEuros(tariff[field], isMonthly ? 2 : RATE_DIGIT_COUNT)}</Text>}
          {...iconProps}
        />
      ))}
    </ListCard>
  );
}

/** The `versions` with their start date and rates. The `current` one and later ones are marked. */
export function TariffVersionList({ versions, current, onSelect }) {
  const { t } = useTranslation('tariff');
  const { formatDate, formatEuros } = useFormat();

  function describePrices({ baseRate, peakRate, offpeakRate, standingChargeMonthly }) {
    const rates = [baseRate, peakRate, offpeakRate].filter((rate) => rate !== null);
    return t('history.prices', {
      rates: rates.map((rate) => formatEuros(rate, RATE_DIGIT_COUNT)).join(' / '),
      standingCharge: formatEuros(standingChargeMonthly),
    });
  }

  function renderStatus(version) {
    if (version === current) return <Pill label={t('history.current')} />;
    return version.validFrom > current.validFrom && <Pill tint="tintBlue" label={t('history.upcoming')} />;
  }

  return (
    <ListCard>
      {versions.map((version) => (
        <ListRow
          key={version.id}
          title={t('history.validFrom', { date: formatDate(version.validFrom) })}
          badge={renderStatus(version)}
          subtitle={describePrices(version)}
          onPress={() => onSelect(version)}
        />
      ))}
    </ListCard>
  );
}
