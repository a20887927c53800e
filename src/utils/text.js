/** Upper-cases the first letter, for French month and weekday names that start a line. */
export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the length of `text` encoded as UTF-8. */
export function countUtf8Bytes(text) {
  return new TextEncoder().encode(text).length;
}
