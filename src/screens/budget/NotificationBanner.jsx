import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui';
import { hasAlertOn, useBudgetSettings } from '@/hooks/useBudgetSettings';
import { usePushPermission } from '@/hooks/usePush';

/** Explains how to allow notifications when they are denied, or undecided on a phone whose account has alerts on. */
export function NotificationBanner() {
  const { t } = useTranslation('budget');
  const { permissionState, requestPermission } = usePushPermission();
  const settings = useBudgetSettings().data;
  const isDenied = permissionState === 'denied';
  const needsPrompt = permissionState === 'undetermined' && hasAlertOn(settings);
  if (!isDenied && !needsPrompt) return null;

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={t('notifications.title')}
      message={t(`notifications.${permissionState}.message`)}
      actionLabel={t(`notifications.${permissionState}.action`)}
      onAction={isDenied ? () => Linking.openSettings() : requestPermission}
    />
  );
}
