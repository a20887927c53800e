/** The label, box, hint and error that every form control shares. */
import { Children } from 'react';
import { View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** An error message with its icon. Renders nothing without `message`. */
export function FieldError({ message }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <Row role="alert" accessible gap={6} align="flex-start">
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="caption" color="error" style={styles.fill}>
        {message}
      </Text>
    </Row>
  );
}

/** Puts `label` above a control, and `error` or else `hint` below it. */
export function Field({ label, error, hint, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The filled box around an input, with its `unit` at the end. */
export function InputBox({ unit, isInvalid, isFocused, children }) {
  const styles = useStyles();
  return (
    <Row gap={SPACING.xs} style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
      {Boolean(unit) && (
        <Text variant="caption" color="textSecondary">
          {unit}
        </Text>
      )}
    </Row>
  );
}

/** Gives fields equal widths side by side, or stacks them when the text is large. */
export function FieldRow({ style, children }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return <View style={[styles.stack, style]}>{children}</View>;
  return (
    <Row gap={10} align="flex-start" style={style}>
      {Children.map(children, (child) => child && <View style={styles.fill}>{child}</View>)}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  fill: { flex: 1 },
  stack: { gap: SPACING.md },
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1.25,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
}));
