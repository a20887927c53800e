import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '@/components/ui';
import { useScheduleForm } from '@/hooks/useScheduleForm';
import { buildDeleteRequest, useOverlappingSchedule } from '@/hooks/useSchedules';

import { ConfirmRequestSheet } from './ConfirmRequestSheet';
import { ActionFields, DayFields, TimeFields } from './ScheduleFields';

/** Edits or deletes `schedule`, or creates one without it. An overlap is shown while editing and blocks the save. */
export function ScheduleEditorSheet({ device, schedule, otherSchedules, onClose }) {
  const { t } = useTranslation('schedules');
  const [unconfirmedRequest, setUnconfirmedRequest] = useState(null);
  const { form, draft } = useScheduleForm({
    device,
    schedule,
    successMessage: t('editor.success'),
    onSuccess: onClose,
    onFinalStateRequired: setUnconfirmedRequest,
  });
  const overlappingSchedule = useOverlappingSchedule(draft);
  const { control, formState } = form;

  return (
    <BottomSheet
      isVisible
      title={t(schedule ? 'editor.editTitle' : 'editor.newTitle')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('editor.save')}
          onPress={form.submit}
          isLoading={formState.isSubmitting}
          disabled={Boolean(overlappingSchedule)}
        />
      }
    >
      <DayFields control={control} draft={draft} />
      <TimeFields
        control={control}
        draft={draft}
        otherSchedules={otherSchedules}
        overlappingSchedule={overlappingSchedule}
      />
      <ActionFields control={control} draft={draft} device={device} />
      {schedule && (
        <Button
          variant="dangerLink"
          label={t('delete.action')}
          onPress={() => setUnconfirmedRequest(buildDeleteRequest(schedule))}
        />
      )}
      {unconfirmedRequest && (
        <ConfirmRequestSheet
          device={device}
          request={unconfirmedRequest}
          onSuccess={onClose}
          onClose={() => setUnconfirmedRequest(null)}
        />
      )}
    </BottomSheet>
  );
}
