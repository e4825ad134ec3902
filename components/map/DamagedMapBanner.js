import ImageOff from 'lucide-react-native/icons/image-off';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { Banner } from '../Banner.js';

/** For an installed map whose image cannot be decoded. */
export function DamagedMapBanner({ mapId }) {
  const { maps } = useServices();
  const { run, error } = useAsyncAction(async () => {
    await maps.removeMap(mapId);
    await maps.installMap(mapId);
  });

  return (
    <Banner
      actionLabel="Reinstall"
      icon={ImageOff}
      message={error ? getErrorMessage(error) : 'Download it again.'}
      onAction={run}
      title="Map can’t be shown"
    />
  );
}
