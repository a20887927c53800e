import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useHome } from '@/hooks/useHome';
import { getOccupantBucket, getPeerFinding } from '@/utils/findings';

import { FindingCard } from './FindingCard';
import { PercentileBar } from './PercentileBar';

/**
 * The home among similar homes. It names its month, which is the previous one while the current one is analysed.
 * @param {{ peers: import('@/api/schema').components['schemas']['PeerComparison'] }} props
 */
export function PeerCard({ peers: { month, kWh, peerMedianKWh, percentile } }) {
  const { t } = useTranslation('analysis');
  const { formatDate, formatKWh, formatPercent } = useFormat();
  const home = useHome().data;
  const group = t(`peers.group.${home.type}`, {
    occupants: t(`peers.occupants.${getOccupantBucket(home.occupants)}`),
    heating: t(`peers.heating.${home.heating}`),
  });

  if (peerMedianKWh === null) {
    return (
      <FindingCard
        icon="people-outline"
        iconTint="tintPurple"
        title={t('peers.tooFew.title')}
        description={t('peers.tooFew.description', { group })}
      />
    );
  }

  const finding = getPeerFinding(percentile);
  const description = t('peers.description', { group, month: formatDate(month, 'MMMM') });
  if (finding === 'unranked') {
    return (
      <FindingCard
        title={t('peers.findings.unranked', { energy: formatKWh(peerMedianKWh, 0) })}
        description={`${description} ${t('peers.rankRequirement')}`}
      />
    );
  }

  const peerSharePct = finding === 'lower' ? 100 - percentile : percentile;
  return (
    <FindingCard
      title={t(`peers.findings.${finding}`, { percent: formatPercent(peerSharePct / 100) })}
      description={description}
    >
      <PercentileBar percentile={percentile} kWh={kWh} medianKWh={peerMedianKWh} />
    </FindingCard>
  );
}
