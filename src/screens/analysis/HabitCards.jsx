import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { averageWeekdays, findHighestHour } from '@/utils/heatMap';
import { formatTimeOfDay } from '@/utils/timeOfDay';

import { FindingCard } from './FindingCard';
import { HeatMap } from './HeatMap';

/**
 * The heat map and, where it can be measured, the always-on load.
 * @param {{ habits: import('@/api/schema').components['schemas']['Habits'] }} props
 */
export function HabitCards({ habits: { heatMapKWh, alwaysOnW, alwaysOnEurPerYear } }) {
  const { t } = useTranslation('analysis');
  const { formatEuros, formatNumber } = useFormat();
  const highest = findHighestHour(averageWeekdays(heatMapKWh));

  return (
    <>
      {highest && (
        <FindingCard
          title={t('habits.title', { time: formatTimeOfDay(highest.hour * 60) })}
          description={t('habits.description')}
        >
          <HeatMap rows={heatMapKWh} />
        </FindingCard>
      )}
      {alwaysOnW !== null && (
        <FindingCard
          tint="tintBlue"
          icon="power"
          iconTint="card"
          title={t('alwaysOn.title', { power: formatNumber(alwaysOnW), amount: formatEuros(alwaysOnEurPerYear, 0) })}
          description={t('alwaysOn.description')}
        />
      )}
    </>
  );
}
