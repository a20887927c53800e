import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import { Banner, Button, Card, FormCheckbox, FormTextField } from '@/components/ui';
import { useMeterLinkForm } from '@/hooks/useMeterLink';
import { formatMeterRef, isMeterRef } from '@/utils/meterRef';

/** Asks for the meter number and the user's agreement, then opens Enedis's consent page. */
export function LinkForm() {
  const { t } = useTranslation('meter');
  const form = useMeterLinkForm();
  const meterRefRules = {
    validate: (text) => isMeterRef(text) || t('fieldErrors.meterRef.invalid'),
    // Grouping while the user types would move the caret.
    onBlur: ({ target }) => form.setValue('meterRef', formatMeterRef(target.value)),
  };

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="meterRef"
        label={t('form.meterRef')}
        rules={meterRefRules}
        inputMode="numeric"
        autoComplete="off"
        maxLength={limits.MeterLinkInput.meterRef.maxLength}
      />
      <Banner message={t('form.meterRefHelp')} />
      <FormCheckbox
        control={form.control}
        name="consentGranted"
        label={t('form.consent')}
        rules={{ required: t('fieldErrors.consentGranted.required') }}
      />
      <Button label={t('form.submit')} onPress={form.submit} isLoading={form.formState.isSubmitting} />
    </Card>
  );
}
