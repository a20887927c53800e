import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView } from '@/components/ui';
import { useMeterPrompt } from '@/hooks/useMeterPrompt';

/** The Consumption screen of a home without readings. */
export function NoReadingsView({ meterLinkStatus }) {
  const { t } = useTranslation('consumption');
  const navigation = useNavigation();
  const { message, actionLabel } = useMeterPrompt(meterLinkStatus);
  return (
    <EmptyView
      title={t('empty.title')}
      message={message}
      actionLabel={actionLabel}
      onAction={() => navigation.navigate('Meter')}
    >
      <Button variant="link" label={t('meter:import.title')} onPress={() => navigation.navigate('MeterImport')} />
    </EmptyView>
  );
}
