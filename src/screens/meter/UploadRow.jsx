/** One picked file: its progress, then its summary or the reason for which it was refused. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconBadge, ProgressBar, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePeriodName } from '@/hooks/usePeriodName';
import { translateError } from '@/locales/translateError';

const STATUS_BADGES = {
  queued: { icon: 'document-text-outline' },
  uploading: { icon: 'cloud-upload-outline', tint: 'tintBlue' },
  imported: { icon: 'checkmark', tint: 'positive', color: 'onPositive' },
  unconfirmed: { icon: 'help', tint: 'tintYellow' },
  failed: { icon: 'alert', tint: 'tintPink', color: 'error' },
};

const isTransientError = ({ status }) => status === undefined || status === 429 || status >= 500;

function Summary({ summary }) {
  const { t } = useTranslation('meter');
  const { formatKWh, formatNumber } = useFormat();
  const { formatDateRange } = usePeriodName();
  const { kWhImported, kWhExported, intervalCount, skippedRowCount, hasDailyTotalsOnly } = summary;
  const formatCount = (key, count) => t(key, { count, formattedCount: formatNumber(count) });
  const energyTexts = [
    (kWhImported > 0 || kWhExported === 0) && t('import.used', { energy: formatKWh(kWhImported, 2) }),
    kWhExported > 0 && t('import.exported', { energy: formatKWh(kWhExported, 2) }),
  ];
  const countTexts = [
    formatCount(hasDailyTotalsOnly ? 'import.dailyTotals' : 'import.readings', intervalCount),
    formatCount('import.skippedRows', skippedRowCount),
  ];

  return (
    <>
      <Text variant="strong">{energyTexts.filter(Boolean).join(' · ')}</Text>
      <Text variant="caption">{formatDateRange(summary)}</Text>
      <Text variant="caption" color="textSecondary">
        {countTexts.join(' · ')}
      </Text>
    </>
  );
}

function Outcome({ upload: { file, status, progressRatio = 0, summary, error }, onRetry }) {
  const { t } = useTranslation('meter');
  if (status === 'imported') return <Summary summary={summary} />;
  if (status === 'failed') {
    return (
      <>
        <Text role="alert" variant="caption" color="error">
          {translateError(error)}
        </Text>
        {isTransientError(error) && (
          <Button variant="link" size="small" label={t('actions.retry')} onPress={onRetry} style={styles.retry} />
        )}
      </>
    );
  }
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="textSecondary">
        {t(`import.status.${status}`)}
      </Text>
      {status === 'uploading' && <ProgressBar ratio={progressRatio} height={6} label={file.name} />}
    </View>
  );
}

/** @param {{ upload: import('@/hooks/useFileImport').Upload, onRetry: () => void }} props */
export function UploadRow({ upload, onRetry }) {
  return (
    <Row align="flex-start" style={styles.row}>
      <IconBadge {...STATUS_BADGES[upload.status]} />
      <View style={styles.texts}>
        <Text variant="label" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {upload.file.name}
        </Text>
        <Outcome upload={upload} onRetry={onRetry} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  progress: { gap: SPACING.xs },
  retry: { alignSelf: 'flex-start', marginBottom: -10 },
});
