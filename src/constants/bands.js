/** The colour and icon of each rate band. */
export const BAND_APPEARANCES = {
  offpeak: { color: 'offpeak', tint: 'tintPurple', icon: 'moon' },
  peak: { color: 'peak', tint: 'tintYellow', icon: 'sunny' },
  base: { color: 'peak', tint: 'tintYellow', icon: 'flash' },
};

/** The colours of a consumption bar's segments, from the bottom up. */
export const BAND_SEGMENT_COLORS = ['offpeak', 'peak'];
