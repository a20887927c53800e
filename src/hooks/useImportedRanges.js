/** The date ranges that have imported readings. */
import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';
import { READING_QUERY_KEYS } from '@/api/events';
import { showToast } from '@/stores/toastStore';
import { addDuration } from '@/utils/period';

import { useApiForm } from './useApiForm';
import { useApiQuery } from './useApiQuery';

/** Reads the continuous date ranges that have imported readings, newest first. */
export function useImportedRanges() {
  return useApiQuery('/imports');
}

/** The form that removes the imported readings of an inclusive date range, which starts as `range`. */
export function useImportRemovalForm(range, onRemoved) {
  const { t } = useTranslation('meter');
  return useApiForm({
    defaultValues: range,
    async mutationFn({ firstDate, lastDate }) {
      const params = { from: firstDate, to: addDuration(lastDate, { days: 1 }) };
      const { dayCount } = await api.delete('/imports', { params });
      showToast({ message: t('removal.success', { count: dayCount }), tone: 'success' });
    },
    invalidates: READING_QUERY_KEYS,
    onSuccess: onRemoved,
  });
}
