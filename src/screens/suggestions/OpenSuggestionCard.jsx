/** A suggestion that waits for the user's decision. */
import { useTranslation } from 'react-i18next';

import { Button, Card, Pill, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { useScheduleFormat } from '@/hooks/useScheduleFormat';
import { useSchedules } from '@/hooks/useSchedules';
import { useAcceptSuggestion, useRejectSuggestion } from '@/hooks/useSuggestions';

import { BeforeAfterTimeline } from './BeforeAfterTimeline';
import { SuggestionHeader } from './SuggestionHeader';

// A smaller solar share would be displayed as "0 kWh saved".
const MIN_SOLAR_KWH = 0.5;

/** Only solar surplus saves imported energy. Any other suggestion moves it. */
function SavingRow({ suggestion: { savingEur, savingKWh, movedKWh }, usesSolar }) {
  const { t } = useTranslation('suggestions');
  const styles = useStyles();
  const { formatEuros, formatKWh } = useFormat();
  return (
    <Row accessible gap={0} justify="space-between" align="baseline" wrap style={styles.saving}>
      <Row gap={6} align="baseline">
        <Text variant="value">{formatEuros(savingEur)}</Text>
        <Text variant="caption">{t('perMonth')}</Text>
      </Row>
      <Text variant="caption">
        {usesSolar
          ? t('energySaved', { energy: formatKWh(savingKWh, 0) })
          : t('energyMoved', { energy: formatKWh(movedKWh, 0) })}
      </Text>
    </Row>
  );
}

function ReplacedSchedule({ deviceId, scheduleId }) {
  const { t } = useTranslation('suggestions');
  const { formatTimes } = useScheduleFormat();
  const schedule = useSchedules(deviceId).data?.items.find(({ id }) => id === scheduleId);
  const label = schedule ? t('replace.named', { times: formatTimes(schedule) }) : t('replace.unnamed');
  return <Pill icon="swap-horizontal" tint="tintYellow" label={label} />;
}

/** @param {{ suggestion: import('@/api/schema').components['schemas']['Suggestion'] }} props */
export function OpenSuggestionCard({ suggestion }) {
  const { t } = useTranslation('suggestions');
  const styles = useStyles();
  const acceptMutation = useAcceptSuggestion(suggestion);
  const rejectMutation = useRejectSuggestion(suggestion);
  const { deviceId, reason, timeline, replacesScheduleId } = suggestion;
  const usesSolar = suggestion.savingKWh >= MIN_SOLAR_KWH;

  return (
    <Card role="group" aria-label={suggestion.deviceName}>
      <SuggestionHeader suggestion={suggestion} />
      <SavingRow suggestion={suggestion} usesSolar={usesSolar} />
      <Text variant="caption" color="textSecondary">
        {reason}
      </Text>
      {replacesScheduleId && <ReplacedSchedule deviceId={deviceId} scheduleId={replacesScheduleId} />}
      <BeforeAfterTimeline timeline={timeline} usesSolar={usesSolar} isBattery={suggestion.deviceType === 'battery'} />
      <Row gap={10} wrap>
        <Button
          variant="outline"
          size="small"
          label={t('reject.action')}
          onPress={rejectMutation.mutate}
          isLoading={rejectMutation.isPending}
          disabled={acceptMutation.isPending}
          style={styles.button}
        />
        <Button
          size="small"
          label={t(replacesScheduleId ? 'replace.action' : 'accept.action')}
          onPress={acceptMutation.mutate}
          isLoading={acceptMutation.isPending}
          disabled={rejectMutation.isPending}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  saving: {
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.tintGreen,
  },
  button: { flexGrow: 1, minWidth: '47%' },
}));
