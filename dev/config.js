const ONE_MINUTE_SHARE = { id: 'oneMinute', label: '1 min', durationMs: 60_000 };

/** The development counterpart of `config.js`. */
export function createDevConfig(serverUrl) {
  return { serverUrl, extraShareDurations: [ONE_MINUTE_SHARE] };
}
