import { ApiError } from './ApiError';
import { api } from './client';

// The server answers 504 after 10 s. The margin lets that reply arrive before the request is aborted.
const COMMAND_TIMEOUT_MS = 10_500;

/**
 * Resolves to the device once it has acknowledged `command`. A timeout rejects with `command_not_confirmed`.
 * @param {string} deviceId
 * @param {import('./schema').components['schemas']['CommandInput']} command
 */
export async function postCommand(deviceId, command) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), COMMAND_TIMEOUT_MS);
  try {
    return await api.post(`/devices/${deviceId}/command`, command, { signal: controller.signal });
  } catch (error) {
    throw controller.signal.aborted ? new ApiError('command_not_confirmed') : error;
  } finally {
    clearTimeout(timer);
  }
}
