import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Divider, IconBadge, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useMeterConsent, useUnlinkMeter } from '@/hooks/useMeterLink';
import { translateError } from '@/locales/translateError';
import { formatMeterRef } from '@/utils/meterRef';

const STATUS_BADGES = {
  pending: { icon: 'hourglass-outline', tint: 'tintYellow' },
  active: { icon: 'checkmark', tint: 'positive', color: 'onPositive' },
  error: { icon: 'alert-circle-outline', tint: 'tintPink', color: 'error' },
  revoked: { icon: 'unlink-outline', tint: 'tintPink' },
};

function DetailRow({ label, value }) {
  return (
    <Row accessible gap={SPACING.xs} justify="space-between" wrap>
      <Text color="textSecondary">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}

function SyncDetails({ link: { status, lastSyncAt, isHistoryComplete } }) {
  const { t } = useTranslation('meter');
  const { formatTimestamp } = useFormat();
  return (
    <>
      <Divider />
      <DetailRow label={t('link.lastSync')} value={formatTimestamp(lastSyncAt)} />
      {status === 'active' && (
        <DetailRow
          label={t('link.history')}
          value={t(isHistoryComplete ? 'link.historyComplete' : 'link.historyLoading')}
        />
      )}
    </>
  );
}

/**
 * The state of the link and the next step that it needs.
 * @param {{ link: import('@/api/schema').components['schemas']['MeterLink'] }} props
 */
export function LinkStatusCard({ link }) {
  const { t } = useTranslation('meter');
  const consent = useMeterConsent();
  const unlink = useUnlinkMeter();
  const { status, meterRef, errorCode, lastSyncAt } = link;
  const isFirstSyncRunning = status === 'active' && !lastSyncAt;
  const needsConsent = status === 'pending' || status === 'revoked';

  return (
    <Card>
      <Row>
        <IconBadge size={48} {...STATUS_BADGES[status]} />
        <View style={styles.title}>
          <Text role="heading" variant="heading">
            {t(`link.${status}.title`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('link.meterRef', { meterRef: formatMeterRef(meterRef) })}
          </Text>
        </View>
      </Row>
      {Boolean(errorCode) && status !== 'revoked' && (
        <Banner tone="error" message={translateError({ code: errorCode })} />
      )}
      <Text color="textSecondary">{t(isFirstSyncRunning ? 'link.firstSync' : `link.${status}.message`)}</Text>
      {Boolean(lastSyncAt) && <SyncDetails link={link} />}
      {needsConsent && (
        <Button
          label={t(`link.${status}.action`)}
          onPress={() => consent.mutate({ meterRef, consentGranted: true })}
          isLoading={consent.isPending}
        />
      )}
      {status === 'pending' && (
        <Button
          variant="outline"
          label={t('link.changeMeterRef')}
          onPress={() => unlink.mutate({ eraseReadings: false })}
          isLoading={unlink.isPending}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
