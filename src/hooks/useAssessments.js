/** Reads the monthly assessments and marks their advice. */
import { useQueryClient } from '@tanstack/react-query';

import { api } from '@/api/client';

import { useApiMutation } from './useApiMutation';
import { useApiList, useApiListItem } from './useApiQuery';

/** Reads the assessments, newest first. */
export function useAssessments() {
  return useApiList('/assessments');
}

/** Reads one assessment. The data is null if it does not exist. */
export function useAssessment(assessmentId) {
  return useApiListItem('/assessments', assessmentId);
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
