import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

/** Says whether the gateway has reached the broker. */
export function ConnectionStatus({ isOnline }) {
  const { t } = useTranslation('connections');
  return isOnline ? (
    <Banner tone="success" message={t('status.connectedMessage')} />
  ) : (
    <Banner icon="hourglass-outline" message={t('status.waitingMessage')} />
  );
}
