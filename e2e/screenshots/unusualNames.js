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
