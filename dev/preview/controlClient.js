import axios from 'axios';

// `npm run dev` sets the variable. A static export has none, because the proxy itself serves it.
export const PROXY_URL = process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin;

const client = axios.create({ baseURL: `${PROXY_URL}/dev` });

export async function listSmsMessages() {
  const { data } = await client.get('/sms');
  return data;
}

/** Sets the state of a phone's network link, and resolves to the server's URL through that link. */
export async function setLinkState(phoneId, state) {
  const { data } = await client.put(`/links/${encodeURIComponent(phoneId)}`, { state });
  return data.url;
}
