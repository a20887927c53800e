/**
 * Presents a sheet. One that is opened from another sheet shares that sheet's `Modal`: when two stacked modals close
 * in one render, iOS dismisses only the upper one, and the lower one then blocks the app.
 */
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetPanel } from './SheetPanel';
import { ToastHost } from './ToastHost';

/** Holds the function that passes a nested sheet's props to the enclosing `ModalSheet`. */
const NestedSheetContext = createContext(null);

function NestedSheet(props) {
  const setNestedProps = useContext(NestedSheetContext);
  useLayoutEffect(() => {
    setNestedProps(props);
    return () => setNestedProps(null);
  }, [props, setNestedProps]);
  return null;
}

function ModalSheet(props) {
  const isMotionReduced = useReducedMotion();
  const [nestedProps, setNestedProps] = useState(null);
  // A link or a notification can open another screen, which the modal would otherwise cover.
  const isPresented = useIsFocused() && Boolean(props.isVisible);
  const topmostProps = nestedProps ?? props;

  useEffect(() => {
    if (isPresented) Keyboard.dismiss();
  }, [isPresented]);

  return (
    <Modal
      visible={isPresented}
      aria-label={topmostProps.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => topmostProps.onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <GestureHandlerRootView>
          <NestedSheetContext value={setNestedProps}>
            <SheetPanel {...props} isCovered={nestedProps !== null} />
          </NestedSheetContext>
          {nestedProps && <SheetPanel {...nestedProps} />}
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      {isPresented && <ToastHost edge="top" />}
    </Modal>
  );
}

/**
 * The base of `BottomSheet` and `ConfirmSheet`. Sheets nest one level deep, and Android's back closes the topmost.
 * @param {{ isVisible: boolean, title: string, onClose: () => void, footer?: React.ReactNode }} props
 */
export function SheetFrame(props) {
  const isNested = useContext(NestedSheetContext) !== null;
  if (!isNested) return <ModalSheet {...props} />;
  return props.isVisible ? <NestedSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
