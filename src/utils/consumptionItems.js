/** Reads the items of a consumption reply. */

/** Returns the item's date. `start` carries the home's UTC offset, so its text is the home's wall-clock time. */
export const getItemDate = (item) => item.start.slice(0, 10);

/** Returns the item's time of day as "HH:mm". */
export const getItemTime = (item) => item.start.slice(11, 16);

/** Returns whether an item or a total has any reading. */
export const hasReadings = ({ kWhImported }) => kWhImported !== null;

/** Returns the "HH:mm" from which the hourly `items` lack readings, or null if they have none or are up to date. */
export function getReadingsEndTime(items) {
  const lastIndex = items.findLastIndex(hasReadings);
  const nextItem = items[lastIndex + 1];
  return lastIndex >= 0 && nextItem && !nextItem.isFuture ? getItemTime(nextItem) : null;
}

/** Rounds the `kWh` of `bands` to 2 decimals through their running total, so that they add up to the rounded total. */
export function roundBandEnergies(bands) {
  function sumHundredths(bandCount) {
    const totalKWh = bands.slice(0, bandCount).reduce((sum, { kWh }) => sum + kWh, 0);
    return Math.round(Number((totalKWh * 100).toFixed(4)));
  }
  return bands.map((band, index) => ({ ...band, kWh: (sumHundredths(index + 1) - sumHundredths(index)) / 100 }));
}

/** Rounds a coverage ratio down to a whole percent, so that an incomplete period never reads 100 %. */
export const floorCoverageRatio = (coverageRatio) => Math.floor(coverageRatio * 100) / 100;
