import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONTS, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const HIDDEN_OFFSET = 160;
const DISMISS_DRAG_DISTANCE = 80;
const TIMING = { duration: TRANSITION_DURATION_MS };

/** The modal panel behind `BottomSheet` and `ConfirmSheet`. The scrim, a drag and Android's back call `onClose`. */
export function SheetFrame({ isVisible, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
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
    <Modal
      visible={Boolean(isVisible)}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + SPACING.md }]}>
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
        </KeyboardAvoidingView>
        {Boolean(isVisible) && <ToastHost edge="top" />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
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
