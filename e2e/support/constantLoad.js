import { addReadings } from './readings';

const HOUR_MS = 3_600_000;

/** Stores `kWh` for every hour of `dayCount` winter days, from midnight in Paris on `firstDate`. */
export function addConstantLoad(server, account, { firstDate, dayCount, kWh }) {
  const startMs = Date.parse(`${firstDate}T00:00:00+01:00`);
  const intervals = Array.from({ length: dayCount * 24 }, (_, index) => ({
    start: new Date(startMs + index * HOUR_MS).toISOString(),
    kWh,
  }));
  return addReadings(server, account, intervals);
}

/** 372 kWh: 248 at €0.25 and 124 at €0.17 cost €83.08. */
export const DECEMBER_LOAD = { firstDate: '2026-12-01', dayCount: 31, kWh: 0.5 };
