/** Decides what the tariff editor starts from. */
import { addDuration } from './period';

/**
 * @typedef {object} TariffEdit
 * @property {'current' | 'version' | 'earlier'} mode Only `current` lets the user choose `changeType`.
 * @property {import('@/api/schema').components['schemas']['Tariff']} tariff Prefills the form.
 * @property {'newPrice' | 'correction'} changeType
 * @property {string} validFrom
 * @property {string} [maximumDate] The latest `validFrom` allowed.
 */

/** Returns the version in force on `date`. `versions` are newest first, and the oldest also covers earlier dates. */
export function findVersionInForce(versions, date) {
  return versions.find((version) => version.validFrom <= date) ?? versions.at(-1);
}

/**
 * @param {import('@/api/schema').components['schemas']['Tariff'][]} versions Newest first.
 * @param {{ versionId?: string, isEarlierPrice?: boolean, validFrom?: string, offpeakWindows?: object[] }} params
 *   The route's parameters. `validFrom` suggests the start of an earlier price.
 * @param {string} today
 * @returns {TariffEdit}
 */
export function planTariffEdit(versions, params, today) {
  if (params.isEarlierPrice) {
    const tariff = versions.at(-1);
    const maximumDate = addDuration(tariff.validFrom, { days: -1 });
    const validFrom = params.validFrom ?? addDuration(tariff.validFrom, { years: -1 });
    return { mode: 'earlier', tariff, changeType: 'newPrice', validFrom, maximumDate };
  }

  const version = versions.find(({ id }) => id === params.versionId);
  if (version) return { mode: 'version', tariff: version, changeType: 'correction', validFrom: version.validFrom };

  const current = findVersionInForce(versions, today);
  const { offpeakWindows } = params;
  return {
    mode: 'current',
    tariff: offpeakWindows ? { ...current, kind: 'peak_offpeak', offpeakWindows } : current,
    changeType: offpeakWindows || current.validFrom >= today ? 'correction' : 'newPrice',
    validFrom: today,
  };
}
