/** The outside services, which an entry point or a test hands to `<App>`. */
import { createContext, useContext } from 'react';

/**
 * @typedef {typeof import('@/services/nativeServices').nativeServices & {
 *   apiUrl: string,
 *   crashReporter: typeof import('@/services/crashReporter').crashReporter,
 *   pushGateway: typeof import('@/services/pushGateway').pushGateway,
 * }} Services
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
