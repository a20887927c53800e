/** The HTTP client. Requests resolve to the reply's body and reject with an `ApiError`. */
import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel } from 'axios';

import { endSession, useAuthStore } from '@/stores/authStore';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export const api = create({ timeout: REQUEST_TIMEOUT_MS });

/** Sets the address of the server. `App` calls it before the first request. */
export function setApiUrl(apiUrl) {
  api.defaults.baseURL = apiUrl;
}

function getAuthorizationHeader() {
  const { token } = useAuthStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

api.interceptors.request.use((config) => {
  if (!onlineManager.isOnline()) throw new ApiError('offline');
  config.headers.Authorization = getAuthorizationHeader();
  return config;
});

api.interceptors.response.use(
  (response) => response.data,
  (error) => {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    const { response, config } = error;
    if (!response?.status) throw new ApiError('offline');

    // A late 401 for the token of an earlier session must not end the current one.
    const sentHeader = config.headers.Authorization;
    if (response.status === 401 && sentHeader && sentHeader === getAuthorizationHeader()) endSession('expired');
    throw new ApiError(response.data?.code ?? 'server_error', response);
  },
);
