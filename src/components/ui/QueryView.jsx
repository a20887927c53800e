/** Renders the loading, error, offline and data states of a query. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { translateError } from '@/locales/translateError';

import { Banner } from './Banner';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SkeletonCard } from './Skeleton';
import { ErrorView } from './StateViews';
import { Text } from './Text';

/** Says why the cached data of `query` is not current, and when it was fetched. Renders nothing when it is current. */
export function StaleDataBanner({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimestamp } = useFormat();
  const isOnline = useIsOnline();
  if (query.data === undefined || query.isPlaceholderData || (isOnline && !query.isError)) return null;

  const isOffline = !isOnline || query.error.code === 'offline';
  return (
    <Row gap={10} style={styles.banner}>
      <Icon name={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'} size={18} color="onInverse" />
      <Text aria-live="polite" variant="caption" color="onInverse" style={styles.bannerText}>
        <Text variant="captionStrong" color="onInverse">
          {t(isOffline ? 'errors.offline' : 'states.refreshFailed')}
        </Text>
        {` · ${t('states.lastUpdated', { time: formatTimestamp(query.dataUpdatedAt) })}`}
      </Text>
      {isOnline && (
        <IconButton
          icon="refresh"
          label={t('actions.retry')}
          tint="transparent"
          color="onInverse"
          onPress={() => query.refetch()}
        />
      )}
    </Row>
  );
}

/**
 * Calls `children` with the data of `query`, or shows `skeleton` or the error while there is none.
 * `sectionTitle` marks a secondary part of a screen, whose error is a banner with that title.
 * @param {{ query: import('@tanstack/react-query').UseQueryResult, skeleton?: React.ReactNode, hasBanner?: boolean,
 *   sectionTitle?: string, children: (data: unknown) => React.ReactNode }} props
 */
export function QueryView({
  query,
  skeleton = <SkeletonCard height={220} />,
  hasBanner = true,
  sectionTitle,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (query.data !== undefined) {
    return (
      <>
        {hasBanner && <StaleDataBanner query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (query.isError && sectionTitle) {
    return (
      <Banner
        tone="error"
        title={sectionTitle}
        message={translateError(query.error)}
        actionLabel={t('actions.retry')}
        onAction={query.refetch}
      />
    );
  }
  if (query.isError) return <ErrorView error={query.error} onRetry={query.refetch} />;
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} aria-busy style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    minHeight: TOUCH_TARGET,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.inverse,
  },
  bannerText: { flex: 1, paddingVertical: SPACING.sm },
  skeleton: { gap: SPACING.md },
}));
