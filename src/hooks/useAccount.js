/** Queries and actions on the signed-in account. */
import { useQueryClient } from '@tanstack/react-query';

import { api } from '@/api/client';
import { useAuthStore } from '@/stores/authStore';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** Reads the signed-in user. */
export function useUser() {
  const initialUser = useAuthStore((state) => state.initialUser);
  return useApiQuery('/me', { initialData: initialUser ?? undefined });
}

/** Returns the mutation that ends onboarding. The navigator then replaces the steps with the tabs. */
export function useCompleteOnboarding() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => api.patch('/me', { onboardingCompleted: true }),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: ['me'] });
      queryClient.setQueryData(['me'], user);
    },
  });
}
