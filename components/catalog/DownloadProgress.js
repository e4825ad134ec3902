import X from 'lucide-react-native/icons/x';
import { StyleSheet, Text, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { formatDownloadProgress } from '../../utils/mapFormat.js';
import { IconButton } from '../IconButton.js';
import { ProgressBar } from '../ProgressBar.js';

export function DownloadProgress({ map, download, style }) {
  const { maps } = useServices();
  // `totalBytes` is 0 until the map's record has been fetched.
  const totalBytes = download.totalBytes || map.fileBytes;

  return (
    <View style={[styles.row, style]}>
      <View style={styles.progressColumn}>
        <Text style={styles.byteCount}>
          {formatDownloadProgress(download.receivedBytes, totalBytes)}
        </Text>
        <ProgressBar
          accessibilityLabel={`Downloading ${map.name}`}
          progress={download.receivedBytes / totalBytes}
        />
      </View>
      <IconButton
        accessibilityLabel={`Cancel download of ${map.name}`}
        icon={X}
        onPress={() => maps.cancelInstall(map.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressColumn: { flex: 1, gap: spacing.xs },
  byteCount: { ...typography.secondary, fontVariant: ['tabular-nums'] },
});
