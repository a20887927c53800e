/** The open schedule suggestions, then the accepted ones. */
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, ScreenHeader, SectionHeader, SkeletonCard } from '@/components/ui';
import { useSuggestions } from '@/hooks/useSuggestions';

import { AcceptedSuggestionCard } from './AcceptedSuggestionCard';
import { NoSuggestionsView } from './NoSuggestionsView';
import { OpenSuggestionCard } from './OpenSuggestionCard';

const SKELETON = (
  <>
    <SkeletonCard height={280} />
    <SkeletonCard height={280} />
  </>
);

function SuggestionList({ list: { items, emptyReason, remainingDayCount } }) {
  const { t } = useTranslation('suggestions');
  const openItems = items.filter(({ status }) => status === 'open');
  const acceptedItems = items.filter(({ status }) => status === 'accepted');
  const hasAcceptedItems = acceptedItems.length > 0;

  return (
    <>
      {emptyReason && (
        <NoSuggestionsView reason={emptyReason} remainingDayCount={remainingDayCount} isCompact={hasAcceptedItems} />
      )}
      {openItems.map((suggestion) => (
        <OpenSuggestionCard key={suggestion.id} suggestion={suggestion} />
      ))}
      {hasAcceptedItems && <SectionHeader title={t('accepted.title')} />}
      {acceptedItems.map((suggestion) => (
        <AcceptedSuggestionCard key={suggestion.id} suggestion={suggestion} />
      ))}
    </>
  );
}

/** Lists the suggestions, or says why none is open. */
export function SuggestionsScreen() {
  const { t } = useTranslation('suggestions');
  const query = useSuggestions();
  return (
    <Screen header={<ScreenHeader title={t('title')} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={SKELETON}>
        {(list) => <SuggestionList list={list} />}
      </QueryView>
    </Screen>
  );
}
