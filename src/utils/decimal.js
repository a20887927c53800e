const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a number typed with a decimal comma or point. Spaces are ignored.
 * @param {string | null | undefined} text
 * @returns {number | null} Null for an empty text, NaN for one that is not a number.
 */
export function parseDecimal(text) {
  const normalizedText = String(text ?? '')
    .replace(/\s/g, '')
    .replace(',', '.');
  if (normalizedText === '') return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}
