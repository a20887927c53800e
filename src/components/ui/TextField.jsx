import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { FONTS, MAX_FONT_SCALE } from '@/constants/theme';
import { createStyles, useTheme } from '@/context/ThemeContext';

import { Field, InputBox } from './Field';

/**
 * A labelled text input.
 * @param {import('react-native').TextInputProps & { label: string, unit?: string, error?: string, hint?: string,
 *   isInvalid?: boolean, right?: React.ReactNode }} props
 */
export function TextField({
  label,
  unit,
  error,
  hint,
  isInvalid = Boolean(error),
  right,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputBox unit={unit} isInvalid={isInvalid} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          inputAccessoryViewButtonLabel={t('actions.done')}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {right}
      </InputBox>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  // InputBox draws the focus indicator, so the input has no outline of its own.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
