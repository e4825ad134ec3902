import { parseServerUrl } from './utils/serverUrl.js';

export const config = {
  serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
};
