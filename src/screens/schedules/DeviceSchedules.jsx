/** The schedules section of a device's screen. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Pill, QueryView, SectionHeader, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useScheduleFormat } from '@/hooks/useScheduleFormat';
import { useSchedules } from '@/hooks/useSchedules';
import { addDuration } from '@/utils/period';
import { isFinished } from '@/utils/scheduleSpans';

import { ScheduleEditorSheet } from './ScheduleEditorSheet';
import { ScheduleRow } from './ScheduleRow';
import { WeekView } from './WeekView';

function NextChange({ change }) {
  const { t } = useTranslation('schedules');
  const { formatDate, formatTime, getToday } = useFormat();
  const { formatAction } = useScheduleFormat();
  const keysByDate = { [getToday()]: 'next.today', [addDuration(getToday(), { days: 1 })]: 'next.tomorrow' };
  const when = t(keysByDate[formatDate(change.at, 'yyyy-MM-dd')] ?? 'next.later', {
    date: formatDate(change.at, 'EEE d MMM'),
    time: formatTime(change.at),
  });
  const label = t(`next.${change.action}.${change.isEnd ? 'end' : 'start'}`, { when, value: formatAction(change) });
  return <Pill icon="time-outline" label={label} />;
}

function SchedulesCard({ device, schedules, nextChange }) {
  const { t } = useTranslation('schedules');
  const { clock } = useServices();
  const { formatTime, getToday } = useFormat();
  // Null while the editor is closed. Its `schedule` is undefined for a new one.
  const [editor, setEditor] = useState(null);
  const hasFinished = (schedule) => isFinished(schedule, getToday(), formatTime(clock.now()));
  const activeSchedules = schedules.filter((schedule) => schedule.enabled && !hasFinished(schedule));

  return (
    <Card>
      <SectionHeader title={t('title')} actionLabel={t('add')} onAction={() => setEditor({})} style={styles.header} />
      {schedules.length === 0 ? (
        <Text color="textSecondary">{t('empty')}</Text>
      ) : (
        <>
          <WeekView schedules={activeSchedules} />
          {nextChange && <NextChange change={nextChange} />}
          <View style={styles.rows}>
            {schedules.map((schedule) => (
              <ScheduleRow
                key={schedule.id}
                device={device}
                schedule={schedule}
                isFinished={hasFinished(schedule)}
                onEdit={() => setEditor({ schedule })}
              />
            ))}
          </View>
        </>
      )}
      {editor && (
        <ScheduleEditorSheet
          device={device}
          schedule={editor.schedule}
          otherSchedules={activeSchedules.filter(({ id }) => id !== editor.schedule?.id)}
          onClose={() => setEditor(null)}
        />
      )}
    </Card>
  );
}

/** Shows the week, next change and schedules of `device`, and opens their editor. */
export function DeviceSchedules({ device }) {
  const { t } = useTranslation('schedules');
  const query = useSchedules(device.id);
  return (
    <QueryView query={query} hasBanner={false} sectionTitle={t('title')}>
      {({ items, nextChanges }) => <SchedulesCard device={device} schedules={items} nextChange={nextChanges[0]} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 0 },
  rows: { marginBottom: -10 },
});
