/**
 * Returns `value` without surrounding spaces or a trailing slash. A release build needs an HTTPS
 * URL, because both platforms block plain HTTP and sync could never connect.
 */
export function parseApiBaseUrl(value: string | undefined, isReleaseBuild: boolean): string {
  const url = (value ?? '').trim().replace(/\/+$/, '');
  if (isReleaseBuild && !(url.startsWith('https://') && URL.canParse(url))) {
    throw new Error(`SENDA_API_BASE_URL must be an https:// URL in a release build, got "${url}"`);
  }
  return url;
}
