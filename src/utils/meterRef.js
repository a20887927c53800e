/** The meter number (PRM). */

const DIGIT_COUNT = 14;

/** Removes the spaces of a typed or pasted meter number. */
export const normalizeMeterRef = (text) => text.replace(/\s/g, '');

/** Returns whether `text` is 14 digits, ignoring spaces. */
export const isMeterRef = (text) => new RegExp(`^\\d{${DIGIT_COUNT}}$`).test(normalizeMeterRef(text));

/** Groups the digits by four, with no-break spaces: "0123 4567 8901 23". */
export const formatMeterRef = (text) => normalizeMeterRef(text).replace(/(.{4})(?=.)/g, '$1\u00A0');
