import { useTranslation } from 'react-i18next';

import { Button, DiscardGuard, Screen } from '@/components/ui';

/** A screen for a form of `useApiForm`, with a pinned submit button. It asks before unsaved edits are lost. */
export function FormScreen({ form, header, submitLabel, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={submitLabel ?? t('actions.save')}
          onPress={form.submit}
          isLoading={form.formState.isSubmitting}
        />
      }
    >
      {children}
      <DiscardGuard form={form} />
    </Screen>
  );
}
