import { useTranslation } from 'react-i18next';

import { EmptyView, Screen } from '@/components/ui';
import { useFeatures } from '@/hooks/useFeatures';

/** Replaces a screen with an explanation below `header` when the server has no MQTT broker. */
export function DevicesFeatureGuard({ header, children }) {
  const { t } = useTranslation('devices');
  const features = useFeatures().data;
  if (features?.devices !== false) return children;
  return (
    <Screen header={header}>
      <EmptyView icon="construct-outline" title={t('notConfigured.title')} message={t('notConfigured.message')} />
    </Screen>
  );
}
