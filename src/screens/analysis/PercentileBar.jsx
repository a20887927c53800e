import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';

const MARKER_SIZE = 22;

/** Centres `children` at `percentile` of the width. Near an edge, the box grows inwards instead of overflowing. */
function PercentileAnchor({ percentile, children }) {
  const edgeDistancePct = Math.min(percentile, 100 - percentile);
  const alignSelf = percentile < 50 ? 'flex-start' : 'flex-end';
  return <View style={{ alignSelf, alignItems: 'center', minWidth: `${2 * edgeDistancePct}%` }}>{children}</View>;
}

/** A scale of similar homes from the lowest to the highest, with the median at its centre and the home's marker. */
export function PercentileBar({ percentile, kWh, medianKWh }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const { formatKWh } = useFormat();
  const ratio = percentile / 100;
  const homeLabel = t('peers.home', { energy: formatKWh(kWh, 0) });
  const medianLabel = t('peers.median', { energy: formatKWh(medianKWh, 0) });

  return (
    <View accessible role="img" aria-label={`${homeLabel}, ${medianLabel}`} style={styles.container}>
      <PercentileAnchor percentile={percentile}>
        <Text variant="captionStrong">{homeLabel}</Text>
      </PercentileAnchor>
      <View aria-hidden style={styles.scale}>
        <ProgressBar ratio={ratio} color={ratio > 0.5 ? 'muted' : 'positive'} height={12} />
        <View style={styles.median} />
        <View style={styles.overlay}>
          <PercentileAnchor percentile={percentile}>
            <View style={styles.marker} />
          </PercentileAnchor>
        </View>
      </View>
      <Row gap={SPACING.sm}>
        <Text variant="axis" color="textSecondary" style={styles.endLabel}>
          {t('scale.less')}
        </Text>
        <Text variant="label" color="textSecondary" align="center" style={styles.medianLabel}>
          {medianLabel}
        </Text>
        <Text variant="axis" color="textSecondary" align="right" style={styles.endLabel}>
          {t('scale.more')}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: 2 },
  scale: { height: 28, justifyContent: 'center' },
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center' },
  median: { position: 'absolute', top: 0, bottom: 0, left: '50%', width: 2, backgroundColor: colors.text },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.onBrand,
    backgroundColor: colors.brand,
  },
  endLabel: { flex: 1 },
  medianLabel: { flex: 3.5 },
}));
