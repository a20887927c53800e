/** The title rows of stack screens, tab roots and sections. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

const TONES = {
  default: { tint: 'card', color: 'text' },
  brand: { tint: 'brandOverlay', color: 'onBrand' },
  header: { tint: 'headerOverlay', color: 'onHeader' },
};

/** The round back button. `tone` names the surface behind it. */
export function BackButton({ tone = 'default', onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('actions.back')}
      onPress={onPress ?? (() => navigation.goBack())}
      {...TONES[tone]}
    />
  );
}

/** A back button, a centred title and an optional `right` control. */
export function ScreenHeader({ title, right, onBack, tone = 'default' }) {
  return (
    <Row gap={SPACING.sm} justify="space-between">
      <BackButton tone={tone} onPress={onBack} />
      {Boolean(title) && (
        <Text
          role="heading"
          variant="heading"
          color={TONES[tone].color}
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.right}>{right}</View>
    </Row>
  );
}

/** The large title of a tab's first screen. `right` moves below it when both do not fit. */
export function TabHeader({ title, right }) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Row gap={SPACING.sm} justify="space-between" wrap style={styles.tabHeader}>
      <Text role="heading" variant="title" style={isNarrowScreen && styles.narrowTabTitle}>
        {title}
      </Text>
      {right}
    </Row>
  );
}

/** A heading between cards, with a link (`actionLabel`) or any other node (`right`) beside it. */
export function SectionHeader({ title, actionLabel, onAction, right, style }) {
  return (
    <Row style={[styles.sectionHeader, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {actionLabel ? (
        <Button variant="link" size="small" label={actionLabel} onPress={onAction} style={styles.sectionAction} />
      ) : (
        right
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  right: { minWidth: TOUCH_TARGET, alignItems: 'flex-end' },
  tabHeader: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  narrowTabTitle: { fontSize: 23 },
  sectionHeader: { paddingHorizontal: SPACING.xs },
  // Keeps the link's 44-point target without making the row taller than its heading.
  sectionAction: { marginVertical: -10 },
});
