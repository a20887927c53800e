import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { FormScreen } from '@/components/FormScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { TariffFields } from '@/components/tariff/TariffFields';
import { Card, FormDateField, FormOptionList, ScreenHeader } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useHome } from '@/hooks/useHome';
import { useDeleteTariffVersion, useTariffVersions } from '@/hooks/useTariff';
import { useTariffChangeForm } from '@/hooks/useTariffForms';
import { planTariffEdit } from '@/utils/tariffEdit';

const CHANGE_TYPES = ['newPrice', 'correction'];

/** Asks whether the edit is a new price or a correction, and from which date it applies. */
function ChangeTypeCard({ control, edit }) {
  const { t } = useTranslation('tariff');
  const { formatDate } = useFormat();
  const changeType = useWatch({ control, name: 'changeType' });
  const options = CHANGE_TYPES.map((value) => ({
    value,
    label: t(`changeTypes.${value}.label`),
    description: t(`changeTypes.${value}.description`, { date: formatDate(edit.tariff.validFrom) }),
  }));

  return (
    <Card>
      {edit.mode === 'current' && (
        <FormOptionList control={control} name="changeType" label={t('editor.changeType')} options={options} />
      )}
      {(edit.mode === 'version' || changeType === 'newPrice') && (
        <FormDateField
          control={control}
          name="validFrom"
          label={t('editor.validFrom')}
          maximumDate={edit.maximumDate}
          hint={edit.maximumDate && t('editor.validUntil', { date: formatDate(edit.maximumDate) })}
        />
      )}
    </Card>
  );
}

function TariffEditorForm({ versions, params, onClose }) {
  const { t } = useTranslation('tariff');
  const { getToday } = useFormat();
  const home = useHome().data;
  // Fixed at opening, so that a refetch of the versions cannot redirect the edit to another one.
  const [edit] = useState(() => planTariffEdit(versions, params, getToday()));
  const [isDeletable] = useState(edit.mode === 'version' && versions.length > 1);
  const form = useTariffChangeForm(edit, { onSuccess: onClose });
  const deletion = useDeleteTariffVersion(edit.tariff.id);

  return (
    <FormScreen form={form} header={<ScreenHeader title={t(`editor.${edit.mode}`)} />}>
      <ChangeTypeCard control={form.control} edit={edit} />
      <TariffFields form={form} hasExportRate={home.hasSolar} />
      {isDeletable && (
        <DeleteButton
          texts={t('deletion', { returnObjects: true })}
          mutation={deletion}
          form={form}
          onDeleted={onClose}
        />
      )}
    </FormScreen>
  );
}

/** Adds, corrects or deletes a tariff version. `planTariffEdit` describes the route's parameters. */
export function TariffEditorScreen({ navigation, route }) {
  const { t } = useTranslation('tariff');
  const versionsQuery = useTariffVersions();
  if (!versionsQuery.data)
    return <PendingScreen header={<ScreenHeader title={t('title')} />} queries={[versionsQuery]} />;
  return (
    <TariffEditorForm
      versions={versionsQuery.data.items}
      params={route.params ?? {}}
      onClose={() => navigation.goBack()}
    />
  );
}
