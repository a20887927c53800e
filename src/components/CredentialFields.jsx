/** The e-mail and password fields, with their validation. */
import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import { FormPasswordField, FormTextField } from '@/components/ui';
import { countUtf8Bytes } from '@/utils/text';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** The `email` field of `form`. The return key moves to `nextFieldName`, or submits without one. */
export function EmailField({ form, nextFieldName }) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      control={form.control}
      name="email"
      label={t('email')}
      rules={{ validate: (email) => EMAIL_PATTERN.test(email) || t('fieldErrors.email.invalid') }}
      maxLength={limits.SignUpInput.email.maxLength}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={nextFieldName ? 'next' : 'send'}
      submitBehavior="submit"
      onSubmitEditing={nextFieldName ? () => form.setFocus(nextFieldName) : form.submit}
    />
  );
}

/** A field for the password that the account has now. */
export function CurrentPasswordField({ form, ...fieldProps }) {
  const { t } = useTranslation('auth');
  return (
    <FormPasswordField
      control={form.control}
      rules={{ required: t('passwordRequired') }}
      enterKeyHint="done"
      onSubmitEditing={form.submit}
      {...fieldProps}
    />
  );
}

/** A field for choosing a password. */
export function NewPasswordField({ form, ...fieldProps }) {
  const { t } = useTranslation('auth');
  const { minLength, maxLength } = limits.SignUpInput.password;

  function validatePassword(password) {
    if ([...password].length < minLength) return t('passwordTooShort', { minLength });
    // bcrypt's limit is in bytes.
    return countUtf8Bytes(password) <= maxLength || t('passwordTooLong');
  }

  return (
    <FormPasswordField
      isNew
      control={form.control}
      hint={t('passwordHint', { minLength })}
      rules={{ validate: validatePassword }}
      enterKeyHint="done"
      onSubmitEditing={form.submit}
      {...fieldProps}
    />
  );
}
