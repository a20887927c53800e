/** Leads to the open suggestions. */
export function SuggestionsEntryCard() {
  return null;
}
