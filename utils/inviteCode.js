export const INVITE_CODE_LENGTH = 8;

const INVITE_CODE = new RegExp(`^[A-HJ-NP-Z2-9]{${INVITE_CODE_LENGTH}}$`);
const INVITE_LINK = /\/join\/([a-z0-9-]+)/i;
const SEPARATORS = /[\s\p{Pd}\p{Cf}]/gu;

/**
 * Reads an invite code from typed text (any case, with spaces or dashes) or from text that
 * contains an invite link.
 *
 * @returns {string | null} null when `text` holds no possible code.
 */
export function parseInviteCode(text) {
  const codeText = INVITE_LINK.exec(text)?.[1] ?? text;
  const code = codeText.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
  return INVITE_CODE.test(code) ? code : null;
}

/** Formats a code, or the start of one, in two halves: "K7MP 4XRD". */
export function formatInviteCode(code) {
  const halfLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, halfLength)} ${code.slice(halfLength)}`.trim();
}
