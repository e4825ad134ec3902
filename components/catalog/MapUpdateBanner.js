import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import { StyleSheet } from 'react-native';
import { useActiveMapId } from '../../hooks/useActiveMapId.js';
import { useMapInstallation } from '../../hooks/useMapInstallation.js';
import { useMapSummary } from '../../hooks/useMapSummary.js';
import { useServices } from '../../hooks/useServices.js';
import { useStoreState } from '../../hooks/useStoreState.js';
import { spacing } from '../../styles/spacing.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { formatFileSize } from '../../utils/unitFormat.js';
import { Banner } from '../Banner.js';
import { Card } from '../Card.js';
import { DownloadProgress } from './DownloadProgress.js';

/** Renders nothing unless a newer version of the group's installed map can be downloaded. */
export function MapUpdateBanner({ groupId }) {
  const { maps } = useServices();
  const isOffline = useStoreState('connection', (state) => state.isOffline);
  const map = useMapSummary(groupId, useActiveMapId(groupId));
  const { hasUpdate, download, error } = useMapInstallation(map);
  if (!hasUpdate || isOffline) {
    return null;
  }
  if (download) {
    return (
      <Card style={styles.progressCard}>
        <DownloadProgress download={download} map={map} />
      </Card>
    );
  }

  return (
    <Banner
      actionLabel="Update"
      icon={error ? CircleAlert : Download}
      message={error ? getErrorMessage(error) : formatFileSize(map.fileBytes)}
      onAction={() => maps.installMap(map.id)}
      title={error ? 'Map update failed' : 'New map version'}
      variant="info"
    />
  );
}

const styles = StyleSheet.create({
  progressCard: { padding: spacing.md, paddingLeft: spacing.lg },
});
