import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

const INPUT_HEIGHT = 50;

/** Opens the keyboard for an input at `inputTop`, with the content visible from 100 to 400. Returns `scrollTo`. */
function openKeyboard(inputTop) {
  const scrollTo = jest.fn();
  const input = { measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 300, INPUT_HEIGHT) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const { ref, onLayout, onScroll } = renderHook(useFocusedInputScroll).result.current;
  ref.current = { scrollTo, getInnerViewRef: () => ({}) };
  onLayout({ nativeEvent: { layout: { height: 300 } } });
  onScroll({ nativeEvent: { contentOffset: { y: 100 } } });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('scrolls a hidden input and its margin into view', () => {
  expect(openKeyboard(500)).toHaveBeenCalledWith({ y: 282 });
});

test('does not scroll for a visible input', () => {
  expect(openKeyboard(300)).not.toHaveBeenCalled();
});
