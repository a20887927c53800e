/** A device's typical day now and with the proposed schedule, over the off-peak hours. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegendItem } from '@/components/charts/LegendItem';
import { Row, Timeline } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useScheduleFormat } from '@/hooks/useScheduleFormat';
import { intersectSpans } from '@/utils/daySpans';
import { formatTimeOfDay } from '@/utils/timeOfDay';

const LABEL_WIDTH = 46;

const convertSpans = (daySpans, color) =>
  daySpans.map((span) => ({ start: formatTimeOfDay(span.startMinute), end: formatTimeOfDay(span.endMinute), color }));

const colorByBand = (daySpans, offpeakSpans) => [
  ...convertSpans(daySpans, 'peak'),
  ...convertSpans(intersectSpans(daySpans, offpeakSpans), 'offpeak'),
];

/**
 * @param {{ timeline: import('@/api/schema').components['schemas']['SuggestionTimeline'], usesSolar: boolean,
 *   isBattery: boolean }} props
 */
export function BeforeAfterTimeline({ timeline: { current, proposed, offpeak }, usesSolar, isBattery }) {
  const { t } = useTranslation('suggestions');
  const { formatTimes } = useScheduleFormat();
  const hasOffpeak = offpeak.length > 0;
  const backgroundSpans = convertSpans(offpeak, 'offpeakSoft');
  // A battery charges from the panels by day, so its current hours are not billed in their band.
  const currentSpans = isBattery ? convertSpans(current, 'muted') : colorByBand(current, offpeak);
  const proposedSpans = usesSolar ? convertSpans(proposed, 'positive') : colorByBand(proposed, offpeak);
  const formatSpans = (daySpans) => convertSpans(daySpans).map(formatTimes).join(', ') || t('timeline.noHours');

  return (
    <View style={styles.container}>
      <Timeline
        label={t('timeline.current')}
        labelWidth={LABEL_WIDTH}
        height={12}
        spans={[...backgroundSpans, ...currentSpans]}
        accessibilityLabel={t('timeline.currentHours', { times: formatSpans(current) })}
      />
      <Timeline
        hasAxis
        label={t('timeline.proposed')}
        labelWidth={LABEL_WIDTH}
        height={12}
        spans={[...backgroundSpans, ...proposedSpans]}
        accessibilityLabel={t('timeline.proposedHours', { times: formatSpans(proposed) })}
      />
      <Row aria-hidden wrap justify="center" style={styles.legend}>
        {isBattery ? (
          <LegendItem color="muted" label={t('timeline.charging')} />
        ) : (
          <LegendItem color="peak" label={t(hasOffpeak ? 'consumption:bands.peak' : 'consumption:bands.base')} />
        )}
        {hasOffpeak && <LegendItem color="offpeak" label={t('consumption:bands.offpeak')} />}
        {usesSolar && <LegendItem color="positive" label={t('timeline.solar')} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  legend: { rowGap: SPACING.xs },
});
