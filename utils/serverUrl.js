const HTTPS_ORIGIN = /^https:\/\/[^\s/?#@]+$/i;

/** Returns `value` as an https origin without a trailing slash, or throws. */
export function parseServerUrl(value) {
  const serverUrl = (value ?? '').trim().replace(/\/$/, '');
  if (!HTTPS_ORIGIN.test(serverUrl)) {
    throw new Error(
      'EXPO_PUBLIC_SERVER_URL must be an https URL without a path, such as ' +
        `https://hereabouts.example.com; got ${JSON.stringify(value)}`,
    );
  }
  return serverUrl.toLowerCase();
}
