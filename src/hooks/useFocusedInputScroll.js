import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the hint or the error below the input.
const BOTTOM_MARGIN = 32;

/**
 * Returns the props of a `ScrollView` that scrolls its focused input into view once the keyboard is open.
 * `KeyboardAvoidingView` only shortens the scroll view, which on iOS can leave the input behind a pinned footer.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToInput(_left, top, _width, height) {
      const minOffset = top + height + BOTTOM_MARGIN - viewportRef.current.height;
      if (minOffset > viewportRef.current.offset) scrollViewRef.current.scrollTo({ y: minOffset });
    }

    // `measureLayout` does not call back for an input of another screen.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(scrollViewRef.current.getInnerViewRef(), scrollToInput),
    );
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y),
  };
}
