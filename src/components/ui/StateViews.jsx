/** The empty and error states of a screen. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { translateError } from '@/locales/translateError';

import { Button } from './Button';
import { HouseIllustration } from './HouseIllustration';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** Says why there is nothing to show and offers the next action. Without `icon`, it shows the house. */
export function EmptyView({ icon, iconTint = 'tintYellow', title, message, actionLabel, onAction, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        {icon ? <IconBadge icon={icon} tint={iconTint} size={80} /> : <HouseIllustration width={190} />}
        <Text role="heading" variant="value" align="center" style={styles.title}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(actionLabel) && <Button label={actionLabel} onPress={onAction} />}
      {children}
    </View>
  );
}

/**
 * Explains a failed read and offers to repeat it.
 * @param {{ error: import('@/api/ApiError').ApiError, onRetry: () => unknown }} props
 */
export function ErrorView({ error, onRetry, children }) {
  const { t } = useTranslation();
  const content =
    error?.code === 'offline'
      ? {
          icon: 'cloud-offline-outline',
          iconTint: 'tintBlue',
          title: t('errors.offline'),
          message: t('states.offlineMessage'),
        }
      : {
          icon: 'alert-circle-outline',
          iconTint: 'tintPink',
          title: t('states.errorTitle'),
          message: translateError(error),
        };
  return (
    <EmptyView actionLabel={t('actions.retry')} onAction={onRetry} {...content}>
      {children}
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  summary: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  title: { marginTop: SPACING.sm },
});
