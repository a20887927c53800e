import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Timeline } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useScheduleFormat } from '@/hooks/useScheduleFormat';
import { listWeekdaySpans, startsWithinWeek } from '@/utils/scheduleSpans';
import { capitalize } from '@/utils/text';
import { WEEKDAYS } from '@/utils/timeOfDay';

/** A timeline per weekday, with the weekly schedules and the dated ones of the next 7 days. "Off" is grey. */
export function WeekView({ schedules }) {
  const { t } = useTranslation('schedules');
  const { formatWeekday, getToday } = useFormat();
  const { formatAction, formatTimes } = useScheduleFormat();
  const visibleSchedules = schedules.filter((schedule) => startsWithinWeek(schedule, getToday()));

  function renderWeekday(weekday) {
    const spans = visibleSchedules.flatMap((schedule) =>
      listWeekdaySpans(schedule, weekday).map((span) => ({
        ...span,
        color: schedule.action === 'off' ? 'muted' : 'positive',
        description: `${formatTimes(span)} ${formatAction(schedule)}`,
      })),
    );
    const description = spans.map((span) => span.description).join(', ') || t('nothingScheduled');
    return (
      <Timeline
        key={weekday}
        spans={spans}
        label={capitalize(formatWeekday(weekday))}
        height={10}
        hasAxis={weekday === WEEKDAYS.at(-1)}
        accessibilityLabel={`${formatWeekday(weekday, 'EEEE')}, ${description}`}
      />
    );
  }

  return <View style={styles.week}>{WEEKDAYS.map(renderWeekday)}</View>;
}

const styles = StyleSheet.create({
  week: { gap: 7 },
});
