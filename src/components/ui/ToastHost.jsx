import { useEffect, useId } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { dismissToast, registerToastHost, useToastStore } from '@/stores/toastStore';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar and a pinned footer button.
const BOTTOM_OFFSET = 76;

/**
 * Shows the current toast. A modal covers the root host, so each sheet mounts one and the latest host draws.
 * @param {{ edge?: 'top' | 'bottom' }} props A sheet uses `top`, which keeps its buttons uncovered.
 */
export function ToastHost({ edge = 'bottom' }) {
  const styles = useStyles();
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.host, styles[edge]]}>
      {toast && <Toast key={toast.message} toast={toast} />}
    </KeyboardAvoidingView>
  );
}

function Toast({ toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.actionLabel ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    dismissToast();
    toast.onAction();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      style={[styles.toast, { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Icon name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'} size={22} color="brand" />
      <Text color="onInverse" style={styles.message}>
        {toast.message}
      </Text>
      {Boolean(toast.actionLabel) && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="strong" color="brand">
            {toast.actionLabel}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  host: { pointerEvents: 'box-none' },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { alignSelf: 'stretch', justifyContent: 'center' },
}));
