import { normalizeSearchText } from '../../utils/text.js';
import { throwApiError, toMapSummary } from './model.js';

export const SIGN_IN_CODE = '123456';

/**
 * Returns the test server's handlers, by HTTP route or relay event name. A handler receives
 * `{ user, token, params, body }`, where `params` holds the path and query parameters.
 */
export function createHandlers(model, userIdsByToken) {
  const arrivalSettings = new Map();

  function issueToken(user) {
    const token = model.createId('token');
    userIdsByToken.set(token, user.id);
    return token;
  }

  function toUserResponse({ id, displayName, createdAt }) {
    return { id, displayName, createdAt };
  }

  function requireMember(groupId, user) {
    if (!model.getMember(groupId, user.id)) {
      throwApiError('not_found');
    }
  }

  function toGroupResponse(groupId, user) {
    requireMember(groupId, user);
    const arrivalsOn = arrivalSettings.get(`${groupId}/${user.id}`) ?? true;
    return { ...model.groups.get(groupId), arrivalsOn };
  }

  function listGroupIds(user) {
    return [...model.groups.keys()].filter((groupId) => model.getMember(groupId, user.id));
  }

  /** Without `sessionId`, any active session matches. */
  function hasActiveSession(groupId, user, sessionId) {
    const session = model.getActiveSession(groupId, user.id);
    return Boolean(session) && (!sessionId || sessionId === session.id);
  }

  /** Checks membership, then answers with the result of `change`, or else with the group. */
  function createGroupHandler(change) {
    return (request) => {
      const groupId = request.params?.groupId ?? request.body.groupId;
      requireMember(groupId, request.user);
      return change(groupId, request) ?? toGroupResponse(groupId, request.user);
    };
  }

  const handlePublish = createGroupHandler((groupId, { user, body }) => {
    const { sessionId, ...position } = body;
    if (!hasActiveSession(groupId, user, sessionId)) {
      throwApiError('share_session_inactive');
    }
    model.sendPosition(groupId, user.id, position);
  });

  const publicHandlers = {
    'POST /auth/request-code': () => {},
    'POST /auth/verify': ({ body: { phoneNumber, code } }) => {
      if (code !== SIGN_IN_CODE) {
        throwApiError('unauthorized');
      }
      const user =
        [...model.users.values()].find((candidate) => candidate.phoneNumber === phoneNumber) ??
        model.addUser({ phoneNumber });
      return { token: issueToken(user), user: toUserResponse(user) };
    },
    'GET /catalog': ({ params: { query, limit = 20, offset = 0 } }) =>
      [...model.maps.values()]
        .filter(({ name, placeName }) =>
          normalizeSearchText(`${name} ${placeName}`).includes(normalizeSearchText(query)),
        )
        .slice(offset, offset + limit)
        .map(toMapSummary),
    'GET /maps/:mapId': ({ params }) => model.maps.get(params.mapId) ?? throwApiError('not_found'),
    'GET /img': () => {},
  };

  const userHandlers = {
    'POST /auth/refresh': ({ user }) => ({ token: issueToken(user) }),
    'POST /auth/sign-out': ({ token }) => userIdsByToken.delete(token),
    'GET /me': ({ user }) => toUserResponse(user),
    'PATCH /me': ({ user, body }) => {
      Object.assign(user, body);
      for (const groupId of body.displayName ? listGroupIds(user) : []) {
        model.getMember(groupId, user.id).displayName = body.displayName;
        model.updateGroup(groupId, {});
      }
      return toUserResponse(user);
    },
    'DELETE /me': ({ user }) => {
      listGroupIds(user).forEach((groupId) => model.removeMember(groupId, user.id, {}));
      model.users.delete(user.id);
    },
    'GET /groups': ({ user }) =>
      listGroupIds(user).map((groupId) => toGroupResponse(groupId, user)),
    'POST /groups': ({ user, body }) =>
      toGroupResponse(model.addGroup({ name: body.name, members: [user] }).id, user),
    'POST /groups/join': ({ user, body }) => {
      const group =
        [...model.groups.values()].find(({ inviteCode }) => inviteCode === body.inviteCode) ??
        throwApiError('invite_not_found');
      if (!model.getMember(group.id, user.id)) {
        model.addMember(group.id, user);
      }
      return toGroupResponse(group.id, user);
    },
    'GET /groups/:groupId': createGroupHandler(() => {}),
    'PATCH /groups/:groupId': createGroupHandler((id, { body }) => model.updateGroup(id, body)),
    'POST /groups/:groupId/invite': createGroupHandler((groupId) =>
      model.updateGroup(groupId, model.createInvite()),
    ),
    'PUT /groups/:groupId/map': createGroupHandler((groupId, { body }) =>
      model.setGroupMap(groupId, body.mapId),
    ),
    'PATCH /groups/:groupId/members/:userId': createGroupHandler((groupId, { user, body }) => {
      arrivalSettings.set(`${groupId}/${user.id}`, body.arrivalsOn);
    }),
    'DELETE /groups/:groupId/members/:userId': createGroupHandler((groupId, { user, params }) => {
      const isLeaving = params.userId === user.id;
      model.removeMember(groupId, params.userId, isLeaving ? {} : model.createInvite());
      return '';
    }),
    'PUT /groups/:groupId/share': createGroupHandler((groupId, { user, body }) =>
      model.startShare(groupId, user.id, body.endsAt),
    ),
    'DELETE /groups/:groupId/share': createGroupHandler((groupId, { user, params }) => {
      if (hasActiveSession(groupId, user, params.sessionId)) {
        model.stopShare(groupId, user.id);
      }
    }),
    'POST /groups/:groupId/positions': handlePublish,
    'POST /groups/:groupId/arrivals': createGroupHandler(() => {}),

    connect: () => {},
    publish: handlePublish,
    'foreground:set': () => {},
    'meeting:set': createGroupHandler((groupId, { user, body }) =>
      model.setMeetingPoint(groupId, user.id, body),
    ),
    'meeting:clear': createGroupHandler(model.clearMeetingPoint),
  };

  return { publicHandlers, userHandlers };
}
