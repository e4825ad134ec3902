import { createHttpClient } from './httpClient.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Creates one function for each HTTP route. Each rejects with an AppError.
 *
 * @param {import('./httpClient.js').HttpClientOptions} options
 */
export function createApiClient(options) {
  const { requestPublic, requestWithToken } = createHttpClient(options);

  function requestGroup(method, groupId, path, requestOptions) {
    return requestWithToken(
      method,
      `/groups/${encodeURIComponent(groupId)}${path}`,
      requestOptions,
    );
  }

  return {
    requestCode: (phoneNumber) =>
      requestPublic('POST', '/auth/request-code', { data: { phoneNumber } }),
    /** @returns {Promise<{ token: string, user: Schemas['User'] }>} */
    verifyCode: (phoneNumber, code) =>
      requestPublic('POST', '/auth/verify', { data: { phoneNumber, code } }),
    refreshToken: () => requestWithToken('POST', '/auth/refresh'),
    signOut: () => requestWithToken('POST', '/auth/sign-out'),

    /** @returns {Promise<Schemas['User']>} */
    getUser: () => requestWithToken('GET', '/me'),
    updateUser: (changes) => requestWithToken('PATCH', '/me', { data: changes }),
    deleteUser: () => requestWithToken('DELETE', '/me'),

    /** @returns {Promise<Schemas['Group'][]>} */
    listGroups: () => requestWithToken('GET', '/groups'),
    createGroup: (name) => requestWithToken('POST', '/groups', { data: { name } }),
    joinGroup: (inviteCode) => requestWithToken('POST', '/groups/join', { data: { inviteCode } }),
    getGroup: (groupId) => requestGroup('GET', groupId, ''),
    renameGroup: (groupId, name) => requestGroup('PATCH', groupId, '', { data: { name } }),
    regenerateInvite: (groupId) => requestGroup('POST', groupId, '/invite'),
    setGroupMap: (groupId, mapId) => requestGroup('PUT', groupId, '/map', { data: { mapId } }),
    updateMember: (groupId, userId, changes) =>
      requestGroup('PATCH', groupId, `/members/${encodeURIComponent(userId)}`, { data: changes }),
    removeMember: (groupId, userId) =>
      requestGroup('DELETE', groupId, `/members/${encodeURIComponent(userId)}`),

    /** @returns {Promise<Schemas['ShareSession']>} */
    startSession: (groupId, endsAt) => requestGroup('PUT', groupId, '/share', { data: { endsAt } }),
    stopSession: (groupId, sessionId) =>
      requestGroup('DELETE', groupId, '/share', { params: { sessionId } }),
    /** @param {Schemas['PublishRequest']} message */
    publishPosition: (message) =>
      requestGroup('POST', message.groupId, '/positions', { data: message }),
    reportArrival: (groupId, mapId, areaId) =>
      requestGroup('POST', groupId, '/arrivals', { data: { mapId, areaId } }),

    /** @returns {Promise<Schemas['MapSummary'][]>} */
    searchCatalog: ({ query, limit, offset, signal }) =>
      requestPublic('GET', '/catalog', { params: { query, limit, offset }, signal }),
    /** @returns {Promise<Schemas['VenueMap']>} */
    getMap: (mapId, signal) =>
      requestPublic('GET', `/maps/${encodeURIComponent(mapId)}`, { signal }),
    getAbsoluteUrl: (path) => `${options.serverUrl}${path}`,
  };
}
