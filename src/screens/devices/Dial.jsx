import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';

const WIDTH = 216;
const HEIGHT = 188;
const STROKE_WIDTH = 16;
const CENTER = WIDTH / 2;
const ARC_RADIUS = CENTER - STROKE_WIDTH / 2;
// The arc is three quarters of a circle, open at the bottom.
const ARC_LENGTH = 1.5 * Math.PI * ARC_RADIUS;
const END_OFFSET = ARC_RADIUS * Math.SQRT1_2;
const ARC_PROPS = {
  d: `M ${CENTER - END_OFFSET} ${CENTER + END_OFFSET} a ${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${2 * END_OFFSET} 0`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
};
const CAPTION_PROPS = { variant: 'caption', color: 'textSecondary', align: 'center', maxFontSizeMultiplier: 1.3 };

/** An arc filled to `ratio` (0 to 1) around a `figure`, with `label` above it and `caption` below it. */
export function Dial({ ratio, label, figure, caption, isActive }) {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.dial}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path {...ARC_PROPS} stroke={colors.track} />
        {ratio > 0 && (
          <Path
            {...ARC_PROPS}
            stroke={isActive ? colors.positive : colors.muted}
            strokeDasharray={[ratio * ARC_LENGTH, 2 * ARC_LENGTH]}
          />
        )}
      </Svg>
      <View style={styles.texts}>
        <Text {...CAPTION_PROPS}>{label}</Text>
        <Text aria-live="polite" variant="display">
          {figure ?? '–'}
        </Text>
        <Text {...CAPTION_PROPS}>{caption}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', marginTop: 6 },
  texts: { position: 'absolute', top: 58, left: 28, right: 28, alignItems: 'center' },
});
