import { useContext, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { FocusedStatusBar } from './FocusedStatusBar';
import { StatusBarColorContext } from './Screen';

const STATUS_BAR_STYLES = { brand: 'dark', header: 'light', card: 'auto' };
const OVERSCROLL_HEIGHT = 800;

/**
 * The coloured block at the top of a screen. Pass it as `Screen`'s `hero`.
 * @param {{ color?: 'brand' | 'header' | 'card', panelColor?: string, style?: object }} props With `panelColor`, the
 *   content below has rounded top corners in that colour, and the hero has none.
 */
export function Hero({ color = 'brand', panelColor, style, children }) {
  const { colors } = useTheme();
  const setStatusBarColor = useContext(StatusBarColorContext);
  const background = { backgroundColor: colors[color] };

  useLayoutEffect(() => {
    setStatusBarColor(color);
    return () => setStatusBarColor(null);
  }, [color, setStatusBarColor]);

  return (
    <>
      <FocusedStatusBar style={STATUS_BAR_STYLES[color]} />
      <View style={[styles.overscroll, background]} />
      <View style={[styles.hero, !panelColor && styles.rounded, background, style]}>{children}</View>
      {panelColor && (
        <View style={[styles.panelEdge, background]}>
          <View style={[styles.panelCorners, { backgroundColor: colors[panelColor] }]} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
  rounded: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  panelEdge: { height: RADIUS.sheet, marginBottom: SPACING.xs - RADIUS.sheet },
  panelCorners: { height: RADIUS.sheet + 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  // Fills the area that iOS reveals when the content is pulled down, behind the refresh spinner.
  overscroll: { position: 'absolute', top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT, width: '100%', zIndex: -1 },
});
