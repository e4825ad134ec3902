import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { Button } from '../Button.js';

function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Disabled, with a countdown, until the server time `availableAtMs`. */
export function ResendCodeButton({ availableAtMs, isLoading, onPress }) {
  const remainingSeconds = useCurrentTime((nowMs) =>
    Math.max(0, Math.ceil((availableAtMs - nowMs) / 1000)),
  );
  const isWaiting = remainingSeconds > 0;

  return (
    <Button
      disabled={isWaiting}
      icon={isWaiting ? Timer : RefreshCw}
      isLoading={isLoading}
      label={isWaiting ? `Resend code in ${formatCountdown(remainingSeconds)}` : 'Resend code'}
      onPress={onPress}
      variant="secondary"
    />
  );
}
