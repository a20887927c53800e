import { View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Lays out its children horizontally. `justify` and `align` take flexbox values. */
export function Row({ gap = SPACING.md, justify, align = 'center', wrap = false, style, ...viewProps }) {
  const layout = { gap, justifyContent: justify, alignItems: align, flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <View style={[{ flexDirection: 'row' }, layout, style]} {...viewProps} />;
}
