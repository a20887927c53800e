import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import {
  floorCoverageRatio,
  getItemDate,
  getItemTime,
  getReadingsEndTime,
  hasReadings,
} from '@/utils/consumptionItems';
import { containsDate, getLastDate } from '@/utils/period';

const MAX_NAMED_GAP_COUNT = 3;
const GAP_NAME_PATTERNS = { week: 'EEEE', month: 'd MMMM', twelveWeeks: 'd MMMM', year: 'MMMM' };

/** Says in words which part of a period has no readings. */
export function GapNote({ consumption: { items, totals, period }, readingRange, style }) {
  const { t } = useTranslation('consumption');
  const { formatDate, formatPercent, getToday } = useFormat();
  const { firstDate, lastDate } = readingRange;

  // Items before the home's first reading and after its latest one are described by `describeStart` and `describeEnd`.
  const firstIndex = containsDate(period, firstDate) ? items.findIndex(hasReadings) : 0;
  const lastIndex = containsDate(period, lastDate) ? items.findLastIndex(hasReadings) : items.length - 1;
  const gaps = items.slice(firstIndex, lastIndex + 1).filter((item) => !hasReadings(item));

  function describeGaps() {
    const count = gaps.length;
    if (count === 0) return null;
    if (count > MAX_NAMED_GAP_COUNT) return t(`gaps.counted.${period.granularity}`, { count });
    const names = gaps.map((item) =>
      period.kind === 'day' ? getItemTime(item) : formatDate(getItemDate(item), GAP_NAME_PATTERNS[period.kind]),
    );
    const list = count === 1 ? names[0] : t('gaps.list', { start: names.slice(0, -1).join(', '), end: names.at(-1) });
    return t(`gaps.named.${period.kind}`, { count, list });
  }

  function describeStart() {
    if (period.kind === 'day') return firstIndex > 0 && t('gaps.fromTime', { time: getItemTime(items[firstIndex]) });
    return firstDate > period.from && t('gaps.fromDate', { date: formatDate(firstDate, 'd MMMM') });
  }

  function describeEnd() {
    if (period.kind === 'day') {
      const time = getReadingsEndTime(items);
      return time && t('gaps.untilTime', { time });
    }
    const isIncomplete = lastDate < getLastDate(period) && lastDate < getToday();
    return isIncomplete && t('gaps.untilDate', { date: formatDate(lastDate, 'd MMMM') });
  }

  function describeLimits() {
    const [start, end] = [describeStart(), describeEnd()];
    if (period.kind === 'day' || !start || !end) return [start, end];
    return [
      t('gaps.betweenDates', { firstDate: formatDate(firstDate, 'd MMMM'), lastDate: formatDate(lastDate, 'd MMMM') }),
    ];
  }

  function listSentences() {
    if (!hasReadings(totals)) return [t('gaps.wholePeriod')];
    if (!items.some(hasReadings)) return [t('gaps.dailyTotalOnly')];
    const sentences = [describeGaps(), ...describeLimits()].filter(Boolean);
    // The item in progress is always a few minutes short.
    const finishedItems = containsDate(period, getToday()) ? items.slice(0, lastIndex) : items;
    if (sentences.length > 0 || finishedItems.every((item) => item.coverageRatio >= 1)) return sentences;
    return [t('gaps.coverage', { percent: formatPercent(floorCoverageRatio(totals.coverageRatio)) })];
  }

  const text = listSentences().join(' ');
  if (!text) return null;
  return (
    <Text variant="caption" color="textSecondary" style={style}>
      {text}
    </Text>
  );
}
