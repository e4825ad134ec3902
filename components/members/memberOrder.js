function getRank({ userId, shareSession }, ownUserId) {
  if (userId === ownUserId) return 0;
  return shareSession?.state === 'active' ? 1 : 2;
}

/**
 * The user, then those who share, then the rest, each by name. Positions play no part, so a row
 * does not move away from under a finger.
 */
export function sortMembers(members, ownUserId) {
  return [...members].sort(
    (memberA, memberB) =>
      getRank(memberA, ownUserId) - getRank(memberB, ownUserId) ||
      memberA.displayName.localeCompare(memberB.displayName),
  );
}
