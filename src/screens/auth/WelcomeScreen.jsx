import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, FocusedStatusBar, HouseIllustration, IconBadge, Row, Screen, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

/** The first screen of a signed-out user. */
export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { width, height } = useWindowDimensions();
  const footer = (
    <View style={styles.actions}>
      <Button variant="dark" label={t('signUp.action')} onPress={() => navigation.navigate('SignUp')} />
      <Button label={t('signIn.action')} onPress={() => navigation.navigate('SignIn')} />
    </View>
  );

  return (
    <Screen color="brand" footer={footer}>
      <FocusedStatusBar style="dark" />
      <Row gap={10} justify="center" style={styles.logo}>
        <IconBadge icon="flash" tint="onBrand" color="brand" size={36} />
        <Text variant="title" color="onBrand">
          {t('welcome.appName')}
        </Text>
      </Row>
      <View style={styles.introduction}>
        <HouseIllustration width={Math.min(width - 2 * SPACING.xl, height * 0.38)} />
        <Text role="heading" variant="figure" color="onBrand" align="center">
          {t('welcome.title')}
        </Text>
        <Text color="onBrand" align="center">
          {t('welcome.subtitle')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { marginTop: SPACING.md },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  actions: { gap: 10, paddingHorizontal: SPACING.sm },
});
