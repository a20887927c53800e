import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

import { PagerRow } from './PagerRow';

/** Arrows that move the selection to an adjacent bar, which corrects a tap on a chart of narrow bars. */
export function BarPager({ bars, selectedBar, onSelect }) {
  const { t } = useTranslation('consumption');
  const styles = useStyles();
  const selectableBars = bars.filter((bar) => !bar.isFuture);
  const selectedIndex = selectableBars.indexOf(selectedBar);
  const previousBar = selectableBars[selectedIndex - 1];
  const nextBar = selectableBars[selectedIndex + 1];

  function selectBar(bar) {
    playSelectionHaptic();
    onSelect(bar);
  }

  return (
    <PagerRow
      previousLabel={t('chart.previousBar')}
      nextLabel={t('chart.nextBar')}
      onPrevious={previousBar && (() => selectBar(previousBar))}
      onNext={nextBar && (() => selectBar(nextBar))}
      style={styles.row}
    >
      <Text variant="captionStrong" align="center" style={styles.name}>
        {selectedBar.name}
      </Text>
    </PagerRow>
  );
}

const useStyles = createStyles((colors) => ({
  row: { marginTop: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.field },
  name: { flexShrink: 1 },
}));
