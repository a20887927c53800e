import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Checkbox, Pill, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useMarkAdvice } from '@/hooks/useAssessments';
import { useFormat } from '@/hooks/useFormat';

/**
 * An advice item with its evidence and saving. Its mark changes at once, and reverts if the request fails.
 * @param {{ assessmentId: string, advice: import('@/api/schema').components['schemas']['Advice'] }} props
 */
export function AdviceCard({ assessmentId, advice: { id, title, text, savingEur, done } }) {
  const { t } = useTranslation('analysis');
  const { formatEuros } = useFormat();
  const mutation = useMarkAdvice(assessmentId, id);

  return (
    <Card>
      <Checkbox shape="circle" value={mutation.isPending ? mutation.variables : done} onChange={mutation.mutate}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
        {savingEur !== null && (
          <Pill label={t('assessment.saving', { amount: formatEuros(savingEur, 0) })} style={styles.saving} />
        )}
      </Checkbox>
    </Card>
  );
}

const styles = StyleSheet.create({
  saving: { marginTop: SPACING.sm },
});
