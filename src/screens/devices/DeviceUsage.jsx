/** A device's energy and cost. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackedBarChart } from '@/components/charts';
import { Card, FieldRow, LinkCard, QueryView, Text } from '@/components/ui';
import { useDeviceUsage } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { capitalize } from '@/utils/text';

function UsageTotal({ label, usage: { kWh, costEur } }) {
  const { formatEuros, formatKWh } = useFormat();
  return (
    <View accessible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="value">{kWh === null ? '–' : formatKWh(kWh)}</Text>
      {costEur !== null && <Text color="textSecondary">{formatEuros(costEur)}</Text>}
    </View>
  );
}

// A device's days have no split by rate band, so `color` is not one of the bands' colours.
function UsageChart({ days, color }) {
  const { t } = useTranslation('devices');
  const { formatDate, formatEuros, formatKWh } = useFormat();
  const [selectedDate, setSelectedDate] = useState(null);

  const bars = days.map(({ date, kWh, costEur }) => {
    const energy = kWh === null ? t('usage.noReading') : formatKWh(kWh);
    const texts = [capitalize(formatDate(date, 'EEE d')), energy, ...(costEur === null ? [] : [formatEuros(costEur)])];
    return {
      key: date,
      label: formatDate(date, 'EEE'),
      summary: texts.join(' · '),
      accessibilityLabel: texts.join(', '),
      values: kWh === null ? null : [kWh],
    };
  });

  return (
    <StackedBarChart
      bars={bars}
      colors={[color]}
      height={110}
      selectedKey={selectedDate}
      onSelect={setSelectedDate}
      selectionLabel={bars.find(({ key }) => key === selectedDate)?.summary}
      hint={t('usage.chartHint')}
    />
  );
}

function UsageCard({ title, usage, isProduction }) {
  const { t } = useTranslation('devices');
  const hasReadings = [usage.monthToDate, ...usage.days].some(({ kWh }) => kWh !== null);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {hasReadings ? (
        <>
          <FieldRow>
            <UsageTotal label={t('usage.today')} usage={usage.today} />
            <UsageTotal label={t('usage.monthToDate')} usage={usage.monthToDate} />
          </FieldRow>
          <UsageChart days={usage.days} color={isProduction ? 'positive' : 'energy'} />
        </>
      ) : (
        <Text color="textSecondary">{t('usage.empty')}</Text>
      )}
      {usage.isEstimate && (
        <Text variant="caption" color="textSecondary">
          {t('usage.estimate')}
        </Text>
      )}
    </Card>
  );
}

/** Shows today, the month and the last 7 days, or asks for the rated power that an estimate needs. */
export function DeviceUsage({ device }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const hasUsage = device.capabilities.metering || device.ratedPowerW !== null;
  const query = useDeviceUsage(device.id, { enabled: hasUsage });

  if (!hasUsage) {
    return (
      <LinkCard
        tint="tintYellow"
        icon="flash"
        title={t('usage.ratedPowerTitle')}
        subtitle={t('usage.ratedPowerSubtitle')}
        onPress={() => navigation.navigate('DeviceEditor', { id: device.id })}
      />
    );
  }
  const isProduction = device.type === 'solar';
  const title = t(isProduction ? 'usage.productionTitle' : 'usage.title');
  return (
    <QueryView query={query} hasBanner={false} sectionTitle={title}>
      {(usage) => <UsageCard title={title} usage={usage} isProduction={isProduction} />}
    </QueryView>
  );
}
