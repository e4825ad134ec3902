import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction.js';
import { useServices } from './useServices.js';

const RESEND_DELAY_SECONDS = 30;

function isCodeRefusal(error) {
  return error?.code === 'unauthorized';
}

/**
 * The two requests of the code step, for a code that was just sent to `phoneNumber`.
 * `clearEntry` is called when the entered code is refused or superseded.
 */
export function useCodeVerification(phoneNumber, clearEntry) {
  const { auth, clock, device } = useServices();
  const getDeadlineMs = (delaySeconds) => clock.getTimeMs() + delaySeconds * 1000;
  const [resendAvailableAtMs, setResendAvailableAtMs] = useState(() =>
    getDeadlineMs(RESEND_DELAY_SECONDS),
  );
  const [isResent, setIsResent] = useState(false);
  const [refusalCount, setRefusalCount] = useState(0);

  const verification = useAsyncAction(async (code) => {
    try {
      await auth.verifyCode(phoneNumber, code);
    } catch (error) {
      if (isCodeRefusal(error)) {
        device.haptics.playFeedback('error');
        setRefusalCount((count) => count + 1);
        clearEntry();
      }
      throw error;
    }
  });

  const resend = useAsyncAction(async () => {
    verification.clearError();
    try {
      await auth.requestCode(phoneNumber);
    } catch (error) {
      setResendAvailableAtMs(getDeadlineMs(error.retryAfterSeconds ?? 0));
      throw error;
    }
    setResendAvailableAtMs(getDeadlineMs(RESEND_DELAY_SECONDS));
    setIsResent(true);
    clearEntry();
  });

  return {
    verification,
    isCodeRefused: isCodeRefusal(verification.error),
    refusalCount,
    resend,
    resendAvailableAtMs,
    isResent,
  };
}
