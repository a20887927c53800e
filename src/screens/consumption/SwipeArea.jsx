import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { SPACING, TRANSITION_DURATION_MS } from '@/constants/theme';

const ACTIVATION_DISTANCE = 15;
const MIN_SWIPE_DISTANCE = 50;
const DRAG_RATIO = 0.2;
// The content stays inside the padding of its card.
const MAX_OFFSET = SPACING.lg;

/** Follows a horizontal drag and reports a swipe. A vertical drag is left to the scroll view. */
export function SwipeArea({ onSwipeLeft, onSwipeRight, children }) {
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.max(-MAX_OFFSET, Math.min(MAX_OFFSET, translationX * DRAG_RATIO))))
    .onEnd(({ translationX }) => {
      if (translationX >= MIN_SWIPE_DISTANCE) onSwipeRight?.();
      if (translationX <= -MIN_SWIPE_DISTANCE) onSwipeLeft?.();
    })
    .onFinalize(() => offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS })));

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={position}>{children}</Animated.View>
    </GestureDetector>
  );
}
