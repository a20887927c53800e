import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow, Switch } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshQueries } from '@/hooks/useRefreshQueries';
import { useScheduleFormat } from '@/hooks/useScheduleFormat';
import { buildSaveRequest, useScheduleRequest } from '@/hooks/useSchedules';

import { ConfirmRequestSheet } from './ConfirmRequestSheet';

/** One schedule with its enable switch. A finished one has no switch. */
export function ScheduleRow({ device, schedule, isFinished, onEdit }) {
  const { t } = useTranslation('schedules');
  const { formatAction, formatDays, formatDaysAndTimes, formatTimes } = useScheduleFormat();
  const isOnline = useIsOnline();
  const refreshSchedules = useRefreshQueries(['schedules']);
  const [unconfirmedRequest, setUnconfirmedRequest] = useState(null);
  // The mutation stays pending until the list is refetched, so the switch never shows its previous value in between.
  const mutation = useScheduleRequest({ onFinalStateRequired: setUnconfirmedRequest, onSuccess: refreshSchedules });
  const isSuggested = schedule.source === 'ai';
  const subtitleParts = [formatDays(schedule), isSuggested && t('suggested'), isFinished && t('finished')];

  const enableSwitch = !isFinished && (
    <Switch
      label={formatDaysAndTimes(schedule)}
      value={mutation.isPending ? mutation.variables.data.enabled : schedule.enabled}
      onChange={(enabled) => mutation.mutate(buildSaveRequest({ ...schedule, enabled }))}
      disabled={!isOnline || mutation.isPending}
    />
  );

  return (
    <>
      <Divider />
      <ListRow
        icon={isSuggested ? 'sparkles' : 'time-outline'}
        iconTint={schedule.enabled && !isFinished ? 'tintGreen' : 'field'}
        title={`${formatTimes(schedule)} · ${formatAction(schedule)}`}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        right={enableSwitch}
        onPress={onEdit}
      />
      {unconfirmedRequest && (
        <ConfirmRequestSheet device={device} request={unconfirmedRequest} onClose={() => setUnconfirmedRequest(null)} />
      )}
    </>
  );
}
