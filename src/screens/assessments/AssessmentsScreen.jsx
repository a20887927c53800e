/** The list of monthly assessments. */
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyView, ListCard, ListRow, QueryView, Screen, ScreenHeader, SectionHeader, Text } from '@/components/ui';
import { useAssessments } from '@/hooks/useAssessments';
import { useFormat } from '@/hooks/useFormat';
import { capitalize } from '@/utils/text';

import { useAssessmentOutcome } from './useAssessmentOutcome';

const SEASON_ICONS = ['snow-outline', 'flower-outline', 'sunny-outline', 'leaf-outline'];

const getYear = ({ month }) => month.slice(0, 4);

/** Winter is December to February. */
const getSeasonIcon = ({ month }) => SEASON_ICONS[Math.floor((Number(month.slice(5)) % 12) / 3)];

function AssessmentRow({ assessment }) {
  const navigation = useNavigation();
  const { formatDate, formatEuros, formatKWh } = useFormat();
  const outcome = useAssessmentOutcome(assessment);
  const total = (
    <Text variant="strong" style={styles.total}>
      {formatEuros(assessment.totalEur)}
    </Text>
  );
  return (
    <ListRow
      icon={outcome?.icon ?? getSeasonIcon(assessment)}
      iconTint={outcome?.tint ?? 'tintBlue'}
      title={capitalize(formatDate(assessment.month, 'MMMM'))}
      badge={total}
      subtitle={[formatKWh(assessment.totalKWh, 0), outcome?.label].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Assessment', { id: assessment.id })}
    />
  );
}

function AssessmentList({ assessments }) {
  const years = [...new Set(assessments.map(getYear))];
  return years.map((year) => (
    <Fragment key={year}>
      <SectionHeader title={year} />
      <ListCard>
        {assessments
          .filter((assessment) => getYear(assessment) === year)
          .map((assessment) => (
            <AssessmentRow key={assessment.id} assessment={assessment} />
          ))}
      </ListCard>
    </Fragment>
  ));
}

/** Groups the assessments by year, newest first. */
export function AssessmentsScreen({ navigation }) {
  const { t } = useTranslation('analysis');
  const query = useAssessments();
  const emptyView = (
    <EmptyView
      icon="ribbon-outline"
      title={t('assessments.empty.title')}
      message={t('assessments.empty.message')}
      actionLabel={t('meter:import.title')}
      onAction={() => navigation.navigate('MeterImport')}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('assessments.title')} />} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(assessments) => (assessments.length > 0 ? <AssessmentList assessments={assessments} /> : emptyView)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { marginLeft: 'auto' },
});
