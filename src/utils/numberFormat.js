/** Formats numbers. Only the decimal style of `Intl.NumberFormat` is used, which Hermes has on both platforms. */

const LOCALES = { en: 'en-GB', fr: 'fr-FR' };
const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '−';
const MAX_INPUT_DIGITS = 6;

// Constructing a formatter crosses into native code on Hermes, so each is built once.
const intlFormatters = new Map();

function getIntlFormatter(language, options) {
  const key = JSON.stringify([language, options]);
  if (!intlFormatters.has(key)) intlFormatters.set(key, new Intl.NumberFormat(LOCALES[language], options));
  return intlFormatters.get(key);
}

/** Rounds half away from zero, as the server does. The platforms' formatters differ on ties. */
function roundToDigits(value, digitCount) {
  const scale = 10 ** digitCount;
  return (Math.sign(value) * Math.round(Number((Math.abs(value) * scale).toPrecision(15)))) / scale;
}

/** @param {'en' | 'fr'} language */
export function createNumberFormatters(language) {
  const isFrench = language === 'fr';

  function formatDigits(
    value,
    { minDigits, maxDigits = minDigits, prefix = '', suffix = '', useGrouping = true, isSigned },
  ) {
    const rounded = roundToDigits(value, maxDigits);
    const options = { minimumFractionDigits: minDigits, maximumFractionDigits: maxDigits, useGrouping };
    // Poppins has no glyph for the narrow no-break space that groups French digits.
    const digits = getIntlFormatter(language, options).format(Math.abs(rounded)).replace(/\s/g, NO_BREAK_SPACE);
    const positiveSign = isSigned && rounded > 0 ? '+' : '';
    return `${rounded < 0 ? MINUS_SIGN : positiveSign}${prefix}${digits}${suffix}`;
  }

  return {
    formatNumber: (value, digitCount = 0) => formatDigits(value, { minDigits: digitCount }),
    /** Omits trailing zeros: 20 and 20.5. */
    formatCompactNumber: (value, maxDigits = 1) => formatDigits(value, { minDigits: 0, maxDigits }),
    formatEuros: (value, digitCount = 2) =>
      formatDigits(value, {
        minDigits: digitCount,
        ...(isFrench ? { suffix: `${NO_BREAK_SPACE}€` } : { prefix: '€' }),
      }),
    formatKWh: (value, digitCount = 1) =>
      formatDigits(value, { minDigits: digitCount, suffix: `${NO_BREAK_SPACE}kWh` }),
    formatPercent: (ratio, { isSigned = false } = {}) =>
      formatDigits(ratio * 100, { minDigits: 0, suffix: isFrench ? `${NO_BREAK_SPACE}%` : '%', isSigned }),
    /** The text of a number field: ungrouped, and empty for null. */
    formatDecimalInput: (value, minDigits = 0) =>
      value == null ? '' : formatDigits(value, { minDigits, maxDigits: MAX_INPUT_DIGITS, useGrouping: false }),
  };
}
