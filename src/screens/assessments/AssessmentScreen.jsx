/** One month's assessment and its advice. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyView, QueryView, Screen, ScreenHeader, SectionHeader, Text } from '@/components/ui';
import { useAssessment } from '@/hooks/useAssessments';

import { AdviceCard } from './AdviceCard';
import { AssessmentHero } from './AssessmentHero';

function AssessmentContent({ assessment: { id, isPartial, dayCount, advice } }) {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const progress = (
    <Text variant="caption" color="textSecondary">
      {t('assessment.doneCount', { count: advice.filter(({ done }) => done).length, total: advice.length })}
    </Text>
  );

  return (
    <>
      {isPartial && (
        <Banner
          tone="warning"
          message={t('assessment.partial', { count: dayCount })}
          actionLabel={t('meter:import.title')}
          onAction={() => navigation.navigate('MeterImport')}
        />
      )}
      <SectionHeader title={t('assessment.adviceTitle')} right={progress} />
      {advice.map((item) => (
        <AdviceCard key={item.id} assessmentId={id} advice={item} />
      ))}
    </>
  );
}

/** Shows the assessment `route.params.id`. */
export function AssessmentScreen({ navigation, route }) {
  const { t } = useTranslation('analysis');
  const query = useAssessment(route.params.id);
  const notFoundView = (
    <EmptyView
      icon="ribbon-outline"
      title={t('assessment.notFound')}
      actionLabel={t('assessment.openList')}
      onAction={() => navigation.popTo('Assessments')}
    />
  );

  return (
    <Screen
      header={!query.data && <ScreenHeader title={t('assessment.title')} />}
      hero={query.data && <AssessmentHero assessment={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(assessment) => (assessment ? <AssessmentContent assessment={assessment} /> : notFoundView)}
      </QueryView>
    </Screen>
  );
}
