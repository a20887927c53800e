import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONTS, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

const HIDDEN_OFFSET = 160;
const DISMISS_DRAG_DISTANCE = 80;
const TIMING = { duration: TRANSITION_DURATION_MS };

/** A sheet's scrim and panel. The scrim and a drag call `onClose`. `isCovered` hides it from screen readers. */
export function SheetPanel({ isVisible, isCovered = false, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(HIDDEN_OFFSET);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : HIDDEN_OFFSET, TIMING));
  }, [isVisible, offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  return (
    <View collapsable={false} aria-hidden={isCovered} style={[styles.scrim, { paddingTop: insets.top + SPACING.md }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      <Animated.View
        onAccessibilityEscape={() => onClose()}
        style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }, position]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row>
              <Text role="heading" variant="value" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('actions.close')} tint="field" onPress={() => onClose()} />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: 20, paddingTop: 10, paddingBottom: SPACING.md, gap: SPACING.md },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  title: { flex: 1, fontFamily: FONTS.display, fontSize: 21, lineHeight: 28 },
  content: { paddingHorizontal: 20, gap: SPACING.md },
  footer: { paddingHorizontal: 20, paddingTop: SPACING.lg, gap: SPACING.sm },
}));
