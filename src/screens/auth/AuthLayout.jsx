/** The parts that the authentication forms share. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Banner, Button, Hero, HouseIllustration, Row, Screen, ScreenHeader, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { isFormLevelError } from '@/hooks/useAuthForms';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { translateError } from '@/locales/translateError';

const MIN_HEIGHT_WITH_ILLUSTRATION = 660;

/**
 * A yellow header above a white panel with `title`, the fields (`children`), the submit button and `footer`.
 * `notice` is shown until a submission fails.
 */
export function AuthLayout({ form, title, message, notice, submitLabel, footer, children }) {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const hasIllustration = !useIsKeyboardVisible() && height >= MIN_HEIGHT_WITH_ILLUSTRATION;
  const error = form.submitError && isFormLevelError(form.submitError) ? form.submitError : null;

  // After an expired session, Sign in is the stack's only screen.
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Welcome'));

  const hero = (
    <Hero panelColor="card">
      <ScreenHeader tone="brand" onBack={goBack} />
      {hasIllustration && <HouseIllustration width={height * 0.24} />}
    </Hero>
  );

  return (
    <Screen color="card" hero={hero} contentStyle={styles.panel}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message && <Text color="textSecondary">{message}</Text>}
      {error && <Banner tone="error" message={translateError(error)} />}
      {!error && notice && <Banner message={notice} />}
      {children}
      <Button label={submitLabel} onPress={form.submit} isLoading={form.formState.isSubmitting} style={styles.submit} />
      {footer}
    </Screen>
  );
}

/** A question followed by the link that answers it. */
export function AuthPrompt({ question, actionLabel, onAction, isLoading }) {
  return (
    <Row gap={SPACING.xs} justify="center" wrap>
      <Text color="textSecondary">{question}</Text>
      <Button variant="link" label={actionLabel} onPress={onAction} isLoading={isLoading} />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 20, paddingTop: SPACING.xl },
  submit: { marginTop: SPACING.xs },
});
