/** The list of alerts, with their read state. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyView,
  IconButton,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import { createStyles } from '@/context/ThemeContext';
import { useAlertContent } from '@/hooks/useAlertContent';
import { useAlerts, useMarkAllAlertsRead, useOpenAlert } from '@/hooks/useAlerts';
import { hasAlertOn, useBudgetSettings } from '@/hooks/useBudgetSettings';

import { NotificationBanner } from './NotificationBanner';

function AlertSection({ title, alerts, ...headerProps }) {
  const { t } = useTranslation('budget');
  const styles = useStyles();
  const describeAlert = useAlertContent();
  const openAlert = useOpenAlert();

  function renderAlert(alert) {
    const content = describeAlert(alert);
    const isUnread = alert.readAt === null;
    return (
      <ListRow
        key={alert.id}
        {...content}
        aria-label={[isUnread && t('alerts.unread'), content.title, content.subtitle].filter(Boolean).join(', ')}
        iconTint={alert.active ? 'tintPink' : 'field'}
        iconColor={alert.active ? 'text' : 'textSecondary'}
        right={isUnread && <View style={styles.unreadDot} />}
        onPress={() => openAlert(alert)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={title} {...headerProps} />
      <ListCard>{alerts.map(renderAlert)}</ListCard>
    </>
  );
}

function AlertList({ alerts }) {
  const { t } = useTranslation('budget');
  const markAllRead = useMarkAllAlertsRead();
  const hasUnread = alerts.some((alert) => alert.readAt === null);
  const sections = [
    { title: t('alerts.active'), alerts: alerts.filter((alert) => alert.active) },
    { title: t('alerts.earlier'), alerts: alerts.filter((alert) => !alert.active) },
  ].filter((section) => section.alerts.length > 0);

  return sections.map((section, index) => (
    <AlertSection
      key={section.title}
      {...section}
      actionLabel={index === 0 && hasUnread ? t('alerts.markAllRead') : undefined}
      onAction={markAllRead.mutate}
    />
  ));
}

function NoAlertsView({ onOpenSettings }) {
  const { t } = useTranslation('budget');
  const state = hasAlertOn(useBudgetSettings().data) ? 'enabled' : 'disabled';
  return (
    <EmptyView
      icon="notifications-outline"
      title={t('alerts.empty.title')}
      message={t(`alerts.empty.${state}.message`)}
      actionLabel={t(`alerts.empty.${state}.action`)}
      onAction={onOpenSettings}
    />
  );
}

/** Pressing an alert opens its day or month and marks it as read. */
export function AlertsScreen() {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const query = useAlerts();
  const openSettings = () => navigation.navigate('BudgetSettings');
  const settingsButton = <IconButton icon="options-outline" label={t('settings.title')} onPress={openSettings} />;

  return (
    <Screen header={<ScreenHeader title={t('alerts.title')} right={settingsButton} />} onRefresh={query.refetch}>
      <NotificationBanner />
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? <AlertList alerts={items} /> : <NoAlertsView onOpenSettings={openSettings} />
        }
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  unreadDot: { width: 10, height: 10, marginRight: 4, borderRadius: 5, backgroundColor: colors.notification },
}));
