/** Reads the monthly assessments and marks their advice. */
import { useQueryClient } from '@tanstack/react-query';

import { api } from '@/api/client';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const selectItems = ({ items }) => items;

/** Reads the assessments, newest first. */
export function useAssessments() {
  return useApiQuery('/assessments', { select: selectItems });
}

/** Reads one assessment from the cached list, so that it opens at once and offline. Null if it does not exist. */
export function useAssessment(assessmentId) {
  return useApiQuery('/assessments', { select: ({ items }) => items.find(({ id }) => id === assessmentId) ?? null });
}

/** Returns the mutation that sets an advice item's `done` mark to its boolean variable. */
export function useMarkAdvice(assessmentId, adviceId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (done) => api.put(`/assessments/${assessmentId}/advice/${adviceId}`, { done }),
    // Each reply holds the whole assessment, so its requests run in sequence.
    scope: { id: assessmentId },
    onSuccess(assessment) {
      queryClient.setQueryData(
        ['assessments'],
        (list) => list && { items: list.items.map((item) => (item.id === assessmentId ? assessment : item)) },
      );
    },
  });
}
