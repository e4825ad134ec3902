import { useMemo } from 'react';
import { getPresence } from '../stores/memberPresence.js';
import { useCurrentTime } from './useCurrentTime.js';
import { useDeepEqual } from './useDeepEqual.js';
import { useMemberPositions } from './useMemberPositions.js';
import { useServices } from './useServices.js';
import { useStoreState } from './useStoreState.js';

/**
 * @typedef {import('../stores/memberPresence.js').Presence & {
 *   member: import('../api/schema').components['schemas']['Member'],
 *   position: object | null,
 * }} MemberStatus
 */

/**
 * Re-renders only when one of `members` moves, or when the wording of their presence changes.
 * @returns {MemberStatus[]} In the order of `members`.
 */
export function useMemberStatuses(scene, members) {
  const { system } = useServices().device;
  const uses24HourClock = useMemo(() => system.uses24HourClock(), [system]);
  const isOffline = useStoreState('connection', (state) => state.isOffline);
  const positions = useMemberPositions(scene, (getPosition) =>
    members.map((member) => getPosition(member.userId)),
  );
  const presences = useCurrentTime(
    useDeepEqual((nowMs) =>
      members.map((member, index) =>
        getPresence(member.shareSession, positions[index], { nowMs, isOffline, uses24HourClock }),
      ),
    ),
  );
  return members.map((member, index) => ({
    member,
    position: positions[index],
    ...presences[index],
  }));
}
