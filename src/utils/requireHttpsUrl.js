/** Returns `url` without a trailing slash. Throws, naming `variableName`, unless it is an HTTPS address. */
export function requireHttpsUrl(variableName, url) {
  if (!/^https:\/\/[^\s/]\S*$/.test(url ?? '')) {
    throw new Error(`${variableName} must be an https:// URL, got ${JSON.stringify(url)}`);
  }
  return url.replace(/\/+$/, '');
}
