/** The top of the Dashboard: the month's cost, or what to do to get one. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Hero, HouseIllustration, IconButton, Row, Skeleton, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useMeterPrompt } from '@/hooks/useMeterPrompt';
import { hasReadings } from '@/utils/consumptionItems';
import { capitalize } from '@/utils/text';

import { MonthToDate } from './MonthToDate';
import { useHeroColors } from './useHeroColors';

// Keeps the button below the illustration visible on a small phone.
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.28;

function MeterPrompt({ meterLinkStatus }) {
  const navigation = useNavigation();
  const heroColors = useHeroColors();
  const { height } = useWindowDimensions();
  const { title, actionLabel } = useMeterPrompt(meterLinkStatus);
  return (
    <View style={styles.prompt}>
      <View style={styles.illustration}>
        <HouseIllustration width={height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT} />
      </View>
      <Text role="heading" variant="title" color={heroColors.text} align="center" style={styles.promptTitle}>
        {title}
      </Text>
      <Button variant={heroColors.button} label={actionLabel} onPress={() => navigation.navigate('Meter')} />
    </View>
  );
}

function EmptyMonth({ latestDate, isLinked }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const heroColors = useHeroColors();
  const { formatDate } = useFormat();
  return (
    <View style={styles.prompt}>
      <View>
        <Text role="heading" variant="title" color={heroColors.text} style={styles.promptTitle}>
          {t('emptyMonth.title')}
        </Text>
        <Text color={heroColors.text}>
          {t(isLinked ? 'emptyMonth.linked' : 'emptyMonth.unlinked', { date: formatDate(latestDate, 'd MMMM yyyy') })}
        </Text>
      </View>
      {!isLinked && (
        <Button
          variant={heroColors.button}
          label={t('emptyMonth.action')}
          onPress={() => navigation.navigate('Meter')}
        />
      )}
    </View>
  );
}

function HeroContent({ dashboard }) {
  const { latestDay, monthToDate, meterLinkStatus } = dashboard;
  if (!latestDay) return <MeterPrompt meterLinkStatus={meterLinkStatus} />;
  if (hasReadings(monthToDate)) return <MonthToDate dashboard={dashboard} />;
  return <EmptyMonth latestDate={latestDay.date} isLinked={meterLinkStatus === 'active'} />;
}

/** `dashboard` is undefined while it loads and after a failure. */
export function DashboardHero({ dashboard, isLoading }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const heroColors = useHeroColors();
  const { formatDate, getToday } = useFormat();
  const unreadCount = dashboard?.unreadAlertCount ?? 0;

  return (
    <Hero color={heroColors.background} style={styles.hero}>
      <Row>
        <Text role="heading" variant="strong" color={heroColors.text} style={styles.month}>
          {capitalize(t('month.title', { month: formatDate(dashboard?.today ?? getToday(), 'MMMM') }))}
        </Text>
        <IconButton
          icon="notifications-outline"
          label={unreadCount > 0 ? t('alerts.unread', { count: unreadCount }) : t('budget:alerts.title')}
          tint={heroColors.overlay}
          color={heroColors.text}
          hasDot={unreadCount > 0}
          onPress={() => navigation.navigate('Alerts')}
        />
      </Row>
      {isLoading && (
        <View style={styles.prompt}>
          <Skeleton width="55%" height={48} radius={RADIUS.field} color={heroColors.overlay} />
          <Skeleton height={12} color={heroColors.overlay} />
          <Skeleton width="70%" color={heroColors.overlay} />
        </View>
      )}
      {dashboard && <HeroContent dashboard={dashboard} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: 20, paddingBottom: 20, gap: 0 },
  month: { flex: 1 },
  prompt: { gap: SPACING.md },
  illustration: { alignItems: 'center' },
  promptTitle: { fontSize: 23, lineHeight: 31 },
});
