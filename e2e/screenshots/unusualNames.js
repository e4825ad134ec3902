export const UNUSUAL_DISPLAY_NAMES = {
  long: 'Wolfeschlegelsteinhausenberger',
  cjk: '山田 さくら',
  arabic: 'ليلى عبد الرحمن',
  emoji: '🦊 Fox 👩‍👩‍👧',
};

export const UNUSUAL_GROUP_NAMES = {
  long: 'The Wednesday Mountain Wanderers Reunion',
  cjk: '夏の音楽フェスティバルに行く仲間たち',
  arabic: 'رحلة العائلة إلى المدينة القديمة',
  emoji: '🎪🎶 Tent people 🏕️',
};

/** Creates a group as the user of `phone`, and lets the API members `friends` join it. */
export async function createGroup(phone, { name, mapId, friends = [] }) {
  const group = await phone.callService('groups.createGroup', name);
  if (mapId) {
    await phone.callService('groups.setGroupMap', group.id, mapId);
  }
  for (const friend of friends) {
    await friend.joinGroup(group.inviteCode);
  }
  await phone.callService('groups.loadGroups');
  return group;
}
