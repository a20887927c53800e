import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useMeterLink } from '@/hooks/useMeterLink';

import { ReadingSources } from './ReadingSources';
import { UnlinkSheet } from './UnlinkSheet';

/** The meter link and the other sources of readings. */
export function MeterScreen() {
  const { t } = useTranslation('meter');
  const linkQuery = useMeterLink();
  const unlinkSheet = useDisclosure();
  const canUnlink = Boolean(linkQuery.data) && linkQuery.data.status !== 'pending';

  return (
    <Screen header={<ScreenHeader title={t('title')} />} onRefresh={linkQuery.refetch}>
      <ReadingSources />
      {canUnlink && <Button variant="dangerLink" label={t('unlink.action')} onPress={unlinkSheet.open} />}
      <UnlinkSheet isVisible={unlinkSheet.isOpen} onClose={unlinkSheet.close} />
    </Screen>
  );
}
