import axios from 'axios';
import { io } from 'socket.io-client';

const ACK_TIMEOUT_MS = 10_000;

function createRequestFunction(serverUrl, token) {
  const client = axios.create({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
    validateStatus: null,
  });

  return async function sendRequest(method, path, body) {
    const { status, data } = await client.request({ method, url: path, data: body });
    if (status >= 400) {
      const error = new Error(`${method} ${path} returned ${status}: ${JSON.stringify(data)}`);
      throw Object.assign(error, { code: data.code });
    }
    return data;
  };
}

/** A user without a phone, who acts through the real HTTP API and relay. */
export function createApiMember(serverUrl, token) {
  const sendRequest = createRequestFunction(serverUrl, token);
  const socket = io(serverUrl, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
  });

  /** Connects on first use, and rejects if the server refuses the event. */
  async function emitEvent(eventName, payload) {
    if (!socket.active) {
      socket.connect();
    }
    const { ok, code } = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(eventName, payload);
    if (!ok) {
      throw Object.assign(new Error(`The relay refused ${eventName}: ${code}`), { code });
    }
  }

  return {
    token,
    socket,
    sendRequest,
    listGroups: () => sendRequest('GET', '/groups'),
    getGroup: (groupId) => sendRequest('GET', `/groups/${groupId}`),
    createGroup: (name) => sendRequest('POST', '/groups', { name }),
    joinGroup: (inviteCode) => sendRequest('POST', '/groups/join', { inviteCode }),
    setGroupMap: (groupId, mapId) => sendRequest('PUT', `/groups/${groupId}/map`, { mapId }),
    startSharing: (groupId, endsAt = null) =>
      sendRequest('PUT', `/groups/${groupId}/share`, { endsAt }),
    stopSharing: (groupId) => sendRequest('DELETE', `/groups/${groupId}/share`),
    reportArrival: (groupId, { mapId, areaId }) =>
      sendRequest('POST', `/groups/${groupId}/arrivals`, { mapId, areaId }),
    /** `fields` has `lat` and `lon`, and may override the other fields of a PositionMessage. */
    publishPosition: (groupId, fields) =>
      emitEvent('publish', {
        groupId,
        accuracyM: 8,
        floorLevel: null,
        mapId: null,
        ts: new Date().toISOString(),
        ...fields,
      }),
    disconnect: () => socket.disconnect(),
  };
}

/** Signs in with the code that arrives in the stack's SMS inbox, and sets the display name. */
export async function signInApiMember({ url, smsInbox }, { phoneNumber, displayName }) {
  const sendPublicRequest = createRequestFunction(url);
  await sendPublicRequest('POST', '/auth/request-code', { phoneNumber });
  const code = smsInbox.getLatestCode(phoneNumber);
  const { token, user } = await sendPublicRequest('POST', '/auth/verify', { phoneNumber, code });
  const member = createApiMember(url, token);
  await member.sendRequest('PATCH', '/me', { displayName });
  return { ...member, userId: user.id, phoneNumber };
}
