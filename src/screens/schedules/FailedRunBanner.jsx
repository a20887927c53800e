import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSchedules } from '@/hooks/useSchedules';

/** Reports the scheduled change that the device has not confirmed. Renders nothing without one. */
export function FailedRunBanner({ deviceId }) {
  const { t } = useTranslation('schedules');
  const { formatDate, formatTime } = useFormat();
  const failedRun = useSchedules(deviceId).data?.failedRuns[0];
  if (!failedRun) return null;

  const { at, errorCode } = failedRun;
  const messageKey = errorCode === 'device_offline' ? 'failedRun.unreachable' : 'failedRun.notConfirmed';
  const message = t(messageKey, { date: formatDate(at, 'd MMMM'), time: formatTime(at) });
  return <Banner tone="error" title={t('failedRun.title')} message={message} />;
}
