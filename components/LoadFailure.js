import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { getErrorMessage } from '../utils/errorMessages.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/** Replaces content that failed to load. The button shows progress until `onRetry` settles. */
export function LoadFailure({ title, error, onRetry }) {
  const retry = useAsyncAction(() => onRetry());

  return (
    <EmptyState icon={CloudOff} message={getErrorMessage(error)} title={title}>
      <Button
        icon={RefreshCw}
        isLoading={retry.isPending}
        label="Try again"
        onPress={retry.run}
        variant="secondary"
      />
    </EmptyState>
  );
}
