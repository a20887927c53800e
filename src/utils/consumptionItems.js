/** Reads the items of a consumption reply. */

/** Returns the item's date. `start` carries the home's UTC offset, so its text is the home's wall-clock time. */
export const getItemDate = (item) => item.start.slice(0, 10);

/** Returns the item's time of day as "HH:mm". */
export const getItemTime = (item) => item.start.slice(11, 16);

/** Returns whether an item or a total has any reading. */
export const hasReadings = ({ kWhImported }) => kWhImported !== null;

/** Returns the end of the last hour of `items` that has a reading, as "HH:mm", or null if none has. */
export function getReadingsEndTime(items) {
  const lastItem = items.findLast(hasReadings);
  if (!lastItem) return null;
  const endHour = Number.parseInt(getItemTime(lastItem), 10) + 1;
  return `${String(endHour).padStart(2, '0')}:00`;
}

/** Rounds a coverage ratio down to a whole percent, so that an incomplete period never reads 100 %. */
export const floorCoverageRatio = (coverageRatio) => Math.floor(coverageRatio * 100) / 100;
