import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconBadge, Row, Screen, ScreenHeader, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

const TOPICS = [
  { name: 'stored', icon: 'file-tray-full-outline', tint: 'tintYellow' },
  { name: 'location', icon: 'location-outline', tint: 'tintGreen' },
  { name: 'meter', icon: 'speedometer-outline', tint: 'tintBlue' },
  { name: 'comparison', icon: 'people-outline', tint: 'tintPurple' },
  { name: 'thirdParties', icon: 'share-social-outline', tint: 'tintPink' },
  { name: 'control', icon: 'key-outline', tint: 'tintGreen' },
];

/** Says in plain words what Voltine stores and who sees it. Also reachable before sign-up. */
export function PrivacyScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      {TOPICS.map(({ name, icon, tint }) => (
        <Card key={name} style={styles.topic}>
          <Row>
            <IconBadge icon={icon} tint={tint} />
            <Text role="heading" variant="heading" style={styles.title}>
              {t(`privacy.${name}.title`)}
            </Text>
          </Row>
          <Text color="textSecondary">{t(`privacy.${name}.text`)}</Text>
        </Card>
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('privacy.credits', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.sm },
  title: { flex: 1 },
});
