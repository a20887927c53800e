import { useTranslation } from 'react-i18next';

import { DeviceCard } from '@/components/devices/DeviceCard';
import { DeviceGrid } from '@/components/devices/DeviceGrid';
import { LinkCard, SectionHeader } from '@/components/ui';
import { useFeatures } from '@/hooks/useFeatures';
import { navigateToTab } from '@/navigation/navigationRef';
import { hasQuickToggle } from '@/utils/deviceControls';

const MAX_CARD_COUNT = 4;

const openDevices = () => navigateToTab('Devices');

function getSortRank(device) {
  if (!device.online) return 2;
  return hasQuickToggle(device) ? 0 : 1;
}

function FirstDevicePrompt() {
  const { t } = useTranslation('devices');
  // Reads the cache only: the Dashboard makes a single request.
  const features = useFeatures({ enabled: false }).data;
  if (features?.devices === false) return null;
  return (
    <LinkCard icon="toggle-outline" title={t('prompt.title')} subtitle={t('prompt.subtitle')} onPress={openDevices} />
  );
}

/** The Dashboard's quick toggles: the first few devices, with switches first and unreachable devices last. */
export function DashboardDevices({ devices, nextChanges }) {
  const { t } = useTranslation('devices');
  if (devices.length === 0) return <FirstDevicePrompt />;

  const sortedDevices = [...devices].sort((first, second) => getSortRank(first) - getSortRank(second));
  return (
    <>
      <SectionHeader title={t('title')} actionLabel={t('actions.seeAll')} onAction={openDevices} />
      <DeviceGrid>
        {sortedDevices.slice(0, MAX_CARD_COUNT).map((device) => (
          <DeviceCard
            key={device.id}
            device={device}
            isOnDashboard
            nextChange={nextChanges.find(({ deviceId }) => deviceId === device.id)}
          />
        ))}
      </DeviceGrid>
    </>
  );
}
