import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, OptionList } from '@/components/ui';
import { useScheduleRequest } from '@/hooks/useSchedules';

/**
 * Sends a schedule's `request` once the user confirms it. A save is here because the server asked for the device's
 * final state. A deletion is confirmed first, and gets that question only if the server then asks.
 */
export function ConfirmRequestSheet({ device, request, onClose, onSuccess = onClose }) {
  const { t } = useTranslation('schedules');
  const isDeletion = request.method === 'delete';
  const [finalState, setFinalState] = useState(isDeletion ? undefined : 'on');
  const mutation = useScheduleRequest({
    successMessage: t(isDeletion ? 'delete.success' : 'editor.success'),
    onFinalStateRequired: () => setFinalState('on'),
  });
  const options = ['on', 'off'].map((value) => ({
    value,
    label: t(`finalState.${value}.label`),
    description: t(`finalState.${value}.description`),
  }));

  return (
    <ConfirmSheet
      isVisible
      isDestructive={isDeletion}
      title={t(finalState ? 'finalState.title' : 'delete.title')}
      message={t(finalState ? 'finalState.message' : 'delete.message', { name: device.name })}
      confirmLabel={t(isDeletion ? 'actions.delete' : 'finalState.confirm')}
      onConfirm={() => mutation.mutate({ ...request, params: { finalState } }, { onSuccess })}
      isLoading={mutation.isPending}
      onClose={onClose}
    >
      {finalState && (
        <OptionList label={t('finalState.title')} options={options} value={finalState} onChange={setFinalState} />
      )}
    </ConfirmSheet>
  );
}
