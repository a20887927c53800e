/** Words the server's error codes. Any namespace may define `errors.<code>` and `fieldErrors.<field>.<code>`. */
import { i18n, NAMESPACES } from './i18n';

/** @param {{ code?: string, details?: object } | null} error */
export function translateError(error) {
  const fallbackKey = error?.status === 404 ? 'errors.not_found' : 'errors.unexpected';
  return i18n.t([`errors.${error?.code}`, fallbackKey], { ns: NAMESPACES, replace: error?.details });
}

/** Returns the message for `code` at the form field `fieldName`. A nested field is looked up by its last segment. */
export function translateFieldError(fieldName, code, details) {
  const keys = [`fieldErrors.${fieldName.split('.').at(-1)}.${code}`, `errors.${code}`, 'errors.invalid'];
  return i18n.t(keys, { ns: NAMESPACES, replace: details });
}
