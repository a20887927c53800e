import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/ui';
import { useAssessments } from '@/hooks/useAssessments';
import { useFormat } from '@/hooks/useFormat';
import { capitalize } from '@/utils/text';

/** Leads to the assessments, and says how much of the latest one's advice is left. */
export function AssessmentsEntryCard() {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const latestAssessment = useAssessments().data?.[0];

  const describeAssessment = ({ month, advice }) =>
    t('assessments.latest', {
      month: capitalize(formatDate(month, 'MMMM')),
      count: advice.filter(({ done }) => !done).length,
    });

  return (
    <LinkCard
      tint="tintYellow"
      icon="ribbon-outline"
      title={t('assessments.title')}
      subtitle={latestAssessment ? describeAssessment(latestAssessment) : t('assessments.subtitle')}
      onPress={() => navigation.navigate('Assessments')}
    />
  );
}
