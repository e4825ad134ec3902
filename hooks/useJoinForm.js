import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorMessage } from '../utils/errorMessages.js';
import { formatInviteCode, INVITE_CODE_LENGTH, parseInviteCode } from '../utils/inviteCode.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useServices } from './useServices.js';

const MISSING_CODE_FAILURE = { message: 'Enter the invite code, or scan its QR code.' };
const MALFORMED_CODE_FAILURE = {
  message: getErrorMessage({ code: 'invite_not_found' }),
  hint: `A code has ${INVITE_CODE_LENGTH} characters, and never 0, 1, O or I.`,
};
const HINTS_BY_ERROR_CODE = {
  group_full: 'It has 50 members. Ask its creator to make room.',
  invite_not_found: 'Check the code, or ask your friend for a new one. It may have changed.',
};

/**
 * The state of the join form. An `initialInviteCode`, from an invite link, is submitted at once.
 * `failure` is null or `{ message, hint }`.
 */
export function useJoinForm({ initialInviteCode, onJoined }) {
  const { device, groups } = useServices();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState(null);

  const join = useAsyncAction(async (inviteCode) => {
    try {
      const group = await groups.joinGroup(inviteCode);
      device.haptics.playFeedback('success');
      onJoined(group);
    } catch (error) {
      reportFailure({ message: getErrorMessage(error), hint: HINTS_BY_ERROR_CODE[error.code] });
    }
  });

  function reportFailure(nextFailure) {
    device.haptics.playFeedback('error');
    setFailure(nextFailure);
  }

  function changeText(nextText) {
    const inviteCode = parseInviteCode(nextText);
    setText(inviteCode ? formatInviteCode(inviteCode) : nextText);
    setFailure(null);
  }

  function submitText(submittedText) {
    changeText(submittedText);
    const inviteCode = parseInviteCode(submittedText);
    if (inviteCode) {
      join.run(inviteCode);
    } else {
      reportFailure(submittedText.trim() === '' ? MISSING_CODE_FAILURE : MALFORMED_CODE_FAILURE);
    }
  }

  const handleInviteLink = useEffectEvent(submitText);
  useEffect(() => {
    if (initialInviteCode) {
      handleInviteLink(initialInviteCode);
    }
  }, [initialInviteCode]);

  return { text, failure, isPending: join.isPending, changeText, submitText };
}
