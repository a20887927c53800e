import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill, Row, Text, Timeline } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { countCoveredMinutes, groupDaysBySpans } from '@/utils/offpeakWindows';

const describeSpans = (spans) => spans.map(({ start, end }) => `${start}–${end}`).join(', ');

/** A heading and a 24-hour bar for each kind of day that `windows` define. `hasTimes` also writes the times. */
export function OffpeakSummary({ windows, hasTimes = false }) {
  const { t } = useTranslation('tariff');
  const { formatWeekdays } = useFormat();
  const groups = groupDaysBySpans(windows);
  const isUniform = groups.length === 1;

  function describeDuration(spans) {
    const minuteCount = countCoveredMinutes(spans);
    const minutes = minuteCount % 60;
    return t(minutes ? 'windows.hoursAndMinutesPerDay' : 'windows.hoursPerDay', {
      hours: Math.floor(minuteCount / 60),
      minutes: String(minutes).padStart(2, '0'),
    });
  }

  return (
    <>
      <Row justify="space-between" wrap gap={SPACING.xs}>
        <Text role="heading" variant="heading">
          {t('windows.title')}
        </Text>
        {isUniform && <Pill tint="tintPurple" label={describeDuration(groups[0].spans)} />}
      </Row>
      {groups.map(({ season, days, spans }, index) => (
        <View key={`${season}/${days}`} style={styles.group}>
          {!isUniform && (
            <Row justify="space-between" wrap gap={0}>
              <Text variant="label">
                {[season && t(`seasons.${season}`), formatWeekdays(days)].filter(Boolean).join(' · ')}
              </Text>
              <Text variant="caption" color="textSecondary">
                {describeDuration(spans)}
              </Text>
            </Row>
          )}
          {hasTimes && spans.length > 0 && <Text color="textSecondary">{describeSpans(spans)}</Text>}
          <Timeline
            spans={spans.map((span) => ({ ...span, color: 'offpeak' }))}
            trackColor="peakSoft"
            height={isUniform ? 20 : 12}
            hasAxis={index === groups.length - 1}
            accessibilityLabel={describeSpans(spans)}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
