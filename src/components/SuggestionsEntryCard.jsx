import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/**
 * Leads to the suggestions. The light card appears only with an open suggestion. The `header` card is the permanent
 * entry, through which the accepted ones stay reachable.
 * @param {{ summary: import('@/api/schema').components['schemas']['SuggestionSummary'],
 *   tint?: 'tintGreen' | 'header' }} props
 */
export function SuggestionsEntryCard({ summary: { openCount, savingEur }, tint = 'tintGreen' }) {
  const { t } = useTranslation('suggestions');
  const navigation = useNavigation();
  const { formatEuros } = useFormat();
  const hasOpenSuggestions = openCount > 0;
  if (!hasOpenSuggestions && tint !== 'header') return null;

  return (
    <LinkCard
      tint={tint}
      icon="sparkles"
      title={hasOpenSuggestions ? t('entry.saving', { amount: formatEuros(savingEur, 0) }) : t('title')}
      subtitle={hasOpenSuggestions ? t('entry.openCount', { count: openCount }) : t('entry.noneOpen')}
      onPress={() => navigation.navigate('Suggestions')}
    />
  );
}
