import { LinkCard } from '@/components/ui';
import { useAlertContent } from '@/hooks/useAlertContent';
import { useOpenAlert } from '@/hooks/useAlerts';

/** A card per active alert. A month's 80 % alert is omitted once its 100 % alert is active. */
export function ActiveAlerts({ alerts }) {
  const describeAlert = useAlertContent();
  const openAlert = useOpenAlert();
  const isSuperseded = ({ kind, periodKey }) =>
    kind === 'budget_80' && alerts.some((other) => other.kind === 'budget_100' && other.periodKey === periodKey);

  return alerts
    .filter((alert) => !isSuperseded(alert))
    .map((alert) => (
      <LinkCard key={alert.id} tint="tintPink" {...describeAlert(alert)} onPress={() => openAlert(alert)} />
    ));
}
