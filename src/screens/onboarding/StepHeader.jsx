/** The parts that the three onboarding steps share. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

const STEP_ROUTE_NAMES = ['HomeStep', 'TariffStep', 'MeterStep'];

/** The back button and the progress of `step`, counted from 1. */
export function StepHeader({ step, onBack }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const navigation = useNavigation();

  // After a resume, the previous step is not in the stack; `popTo` then replaces the current one with it.
  const openPreviousStep = () => navigation.popTo(STEP_ROUTE_NAMES[step - 2]);

  return (
    <Row gap={10}>
      <BackButton onPress={onBack ?? openPreviousStep} />
      <Row gap={6} style={styles.progress}>
        {STEP_ROUTE_NAMES.map((name, index) => (
          <View key={name} style={[styles.segment, index < step && styles.completedSegment]} />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('progress', { step, stepCount: STEP_ROUTE_NAMES.length })}
      </Text>
    </Row>
  );
}

/** The question of a step and the reason for it. */
export function StepTitle({ title, subtitle }) {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  title: { gap: 2, marginBottom: SPACING.xs },
  progress: { flex: 1 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  completedSegment: { backgroundColor: colors.text },
}));
