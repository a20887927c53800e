import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

import { SuggestionHeader } from './SuggestionHeader';

function SavingTile({ label, savingEur, tint = 'field' }) {
  const { t } = useTranslation('suggestions');
  const { formatEuros } = useFormat();
  const isKnown = savingEur !== undefined;
  const value = isKnown ? formatEuros(savingEur) : t('accepted.notMeasured');
  const spokenValue = isKnown ? `${value} ${t('perMonth')}` : value;

  return (
    <Card tint={tint} accessible role="group" aria-label={`${label}, ${spokenValue}`} style={styles.tile}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="value" color={isKnown ? 'text' : 'textSecondary'} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {isKnown && <Text variant="caption">{t('perMonth')}</Text>}
    </Card>
  );
}

/**
 * An accepted suggestion with its measured saving beside the predicted one. Its header opens the device.
 * @param {{ suggestion: import('@/api/schema').components['schemas']['Suggestion'] }} props
 */
export function AcceptedSuggestionCard({ suggestion }) {
  const { t } = useTranslation('suggestions');
  const navigation = useNavigation();
  const { formatDate, formatEuros } = useFormat();
  const { deviceId, savingEur, measuredSavingEur, measuredTotalEur, acceptedAt } = suggestion;

  function describeTotal() {
    const date = formatDate(acceptedAt);
    if (measuredTotalEur === undefined) return t('accepted.pending', { date });
    const amount = formatEuros(Math.abs(measuredTotalEur));
    return t(measuredTotalEur < 0 ? 'accepted.totalLoss' : 'accepted.totalSaving', { amount, date });
  }

  return (
    <Card>
      <SuggestionHeader suggestion={suggestion} onPress={() => navigation.navigate('DeviceDetail', { id: deviceId })} />
      <Row gap={SPACING.sm} align="stretch">
        <SavingTile label={t('accepted.predicted')} savingEur={savingEur} />
        <SavingTile
          label={t('accepted.measured')}
          savingEur={measuredSavingEur}
          tint={measuredSavingEur > 0 ? 'tintGreen' : 'field'}
        />
      </Row>
      <Text variant="caption" color="textSecondary">
        {describeTotal()}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, padding: SPACING.md, borderRadius: RADIUS.field },
});
