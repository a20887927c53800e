import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { usePendingAction } from '@/hooks/usePendingAction';

/** Holds the function with which a `Hero` sets the colour behind the status bar. */
export const StatusBarColorContext = createContext(() => {});

/**
 * The frame of a screen: safe areas, scrolling and keyboard avoidance.
 * @param {object} props
 * @param {React.ReactNode} [props.header] Fixed above the content.
 * @param {React.ReactNode} [props.hero] Full width, scrolls with the content.
 * @param {React.ReactNode} [props.footer] Pinned above the keyboard or the home indicator.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {import('@/constants/theme').ColorName} [props.color] The background colour.
 */
export function Screen({ header, hero, footer, onRefresh, color = 'background', contentStyle, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [heroColor, setHeroColor] = useState(null);
  const inputScrollProps = useFocusedInputScroll();
  const [refreshContent, isRefreshing] = usePendingAction(() => onRefresh());

  const spinnerColor = { brand: colors.onBrand, header: colors.onHeader }[heroColor] ?? colors.textSecondary;
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={spinnerColor}
      style={styles.refreshControl}
    />
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors[color], paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <StatusBarColorContext value={setHeroColor}>
          <View style={{ height: insets.top, backgroundColor: colors[heroColor ?? color] }} />
          {header && <View style={styles.header}>{header}</View>}
          <ScrollView
            testID="screen-scroll-view"
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={refreshControl}
            {...inputScrollProps}
          >
            {hero}
            <View style={[styles.content, header && styles.contentBelowHeader, contentStyle]}>{children}</View>
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </StatusBarColorContext>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.md },
  // iOS draws the spinner behind the content, where a hero's colour would hide it.
  refreshControl: Platform.select({ ios: { zIndex: 1 }, default: {} }),
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.md },
  contentBelowHeader: { paddingTop: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md, gap: SPACING.sm },
});
