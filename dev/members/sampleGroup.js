import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import {
  SAMPLE_GROUP_MAP_ID,
  SAMPLE_GROUP_NAME,
  SIMULATED_MEMBERS,
  TEST_LOGINS,
} from '../sampleData.js';
import { loadVenueMap } from '../venueMaps.js';
import { createApiMember, signInApiMember } from './apiMember.js';
import { startMemberSimulation } from './simulation.js';

async function readState(statePath) {
  return existsSync(statePath)
    ? JSON.parse(await readFile(statePath, 'utf8'))
    : { groupId: null, tokensByPhoneNumber: {} };
}

/** Reuses `token` while it is valid, because a number gets only 5 codes an hour. */
async function restoreMember(stack, account, token) {
  if (token) {
    const member = createApiMember(stack.url, token);
    try {
      await member.sendRequest('GET', '/me');
      return member;
    } catch (error) {
      if (error.code !== 'unauthorized') {
        throw error;
      }
    }
  }
  return signInApiMember(stack, account);
}

/** Creates the group if no member is left in it, and adds the members who are missing. */
async function restoreGroup(members, groupId) {
  const groupCopies = await Promise.all(
    members.map(async (member) => (await member.listGroups()).find(({ id }) => id === groupId)),
  );
  let group = groupCopies.find(Boolean);
  if (!group) {
    const [creator] = members;
    group = await creator.createGroup(SAMPLE_GROUP_NAME);
    await creator.setGroupMap(group.id, SAMPLE_GROUP_MAP_ID);
  }
  for (const member of members.filter((_member, index) => !groupCopies[index])) {
    await member.joinGroup(group.inviteCode);
  }
  return group;
}

/**
 * Creates or restores the sample group through the real API, and starts its simulated members.
 * The file `statePath` keeps the tokens and the group's id for the next start.
 */
export async function startSampleGroup(stack, statePath) {
  const { groupId, tokensByPhoneNumber } = await readState(statePath);
  const members = await Promise.all(
    [...TEST_LOGINS, ...SIMULATED_MEMBERS].map(async (account) => {
      const member = await restoreMember(stack, account, tokensByPhoneNumber[account.phoneNumber]);
      tokensByPhoneNumber[account.phoneNumber] = member.token;
      return member;
    }),
  );
  const group = await restoreGroup(members, groupId);
  await writeFile(statePath, JSON.stringify({ groupId: group.id, tokensByPhoneNumber }, null, 2));

  const stop = await startMemberSimulation({
    members: members.slice(TEST_LOGINS.length),
    groupId: group.id,
    venueMap: await loadVenueMap(stack.url, SAMPLE_GROUP_MAP_ID),
  });
  return { group, stop };
}
