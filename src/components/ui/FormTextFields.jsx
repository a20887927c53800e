/** Text inputs bound to react-hook-form through `control`, `name` and `rules`. */
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { parseDecimal } from '@/utils/decimal';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** A bound `TextField`. With `showsErrorMessage={false}`, the caller shows the message, such as below a row. */
export function FormTextField({ control, name, rules, showsErrorMessage = true, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      isInvalid={Boolean(error)}
      error={showsErrorMessage ? error?.message : undefined}
      {...fieldProps}
    />
  );
}

/** A masked field with a button that reveals it. `isNew` lets the phone suggest and save a password. */
export function FormPasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'controls.hideCharacters' : 'controls.showCharacters')}
          tint="transparent"
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
      {...fieldProps}
    />
  );
}

/** A number typed with a decimal comma or point. The form value stays a string: convert it with `parseDecimal`. */
export function FormDecimalField({ min = 0, max = Infinity, rangeMessage, isOptional = false, rules, ...fieldProps }) {
  const { t } = useTranslation();

  function validateNumber(text, formValues) {
    const customResult = rules?.validate?.(text, formValues) ?? true;
    if (customResult !== true) return customResult;

    const number = parseDecimal(text);
    if (number === null) return isOptional || (rangeMessage ?? t('errors.required'));
    if (Number.isNaN(number)) return rangeMessage ?? t('errors.not_a_number');
    return (number >= min && number <= max) || (rangeMessage ?? t('errors.out_of_range'));
  }

  return (
    <FormTextField
      inputMode="decimal"
      autoComplete="off"
      maxLength={12}
      rules={{ ...rules, validate: validateNumber }}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: { marginRight: -SPACING.sm },
});
