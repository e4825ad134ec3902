import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { StyleSheet, Text, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { useMapInstallation } from '../../hooks/useMapInstallation.js';
import { colors } from '../../styles/colors.js';
import { sizes, spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { formatMapPlace } from '../../utils/mapFormat.js';
import { formatFileSize } from '../../utils/unitFormat.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { ErrorMessage } from '../ErrorMessage.js';
import { DownloadProgress } from './DownloadProgress.js';
import { MapThumbnail } from './MapThumbnail.js';

/** A button whose accessibility label names the map, because every card has the same buttons. */
function MapActionButton({ map, label, onPress, ...buttonProps }) {
  return (
    <Button
      accessibilityLabel={`${label}: ${map.name}`}
      label={label}
      onPress={() => onPress(map)}
      size="compact"
      {...buttonProps}
    />
  );
}

function InstallationRow({ map, installation, onInstall, onRemove }) {
  const { isInstalled, download, error } = installation;
  if (download) {
    return <DownloadProgress download={download} map={map} />;
  }

  return (
    <View style={styles.installationRow}>
      <View accessible>
        <Text style={typography.secondary}>{formatFileSize(map.fileBytes)}</Text>
        {isInstalled && (
          <View style={styles.installedMark}>
            <Check color={colors.text} size={sizes.smallIcon} />
            <Text style={typography.secondaryStrong}>Installed</Text>
          </View>
        )}
      </View>
      {isInstalled ? (
        <MapActionButton label="Remove" map={map} onPress={onRemove} variant="secondary" />
      ) : (
        <MapActionButton
          icon={Download}
          label={error ? 'Try again' : 'Install'}
          map={map}
          onPress={onInstall}
        />
      )}
    </View>
  );
}

/** With `onUse`, an installed map also offers to become the map of the current group. */
export function CatalogCard({ map, thumbnailSize, onInstall, onRemove, onUse }) {
  const isNarrow = useIsNarrowLayout();
  const installation = useMapInstallation(map);
  const { isInstalled, hasUpdate, download, error } = installation;
  const installationRow = (
    <InstallationRow
      installation={installation}
      map={map}
      onInstall={onInstall}
      onRemove={onRemove}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.summaryRow}>
        <MapThumbnail map={map} size={thumbnailSize} />
        <View style={[styles.detailColumn, isNarrow && styles.centeredColumn]}>
          <View accessible style={styles.names}>
            <Text style={typography.heading}>{map.name}</Text>
            <Text style={typography.secondary}>{formatMapPlace(map)}</Text>
          </View>
          {!isNarrow && installationRow}
        </View>
      </View>
      {isNarrow && installationRow}
      <ErrorMessage error={error} />
      {hasUpdate && !download && (
        <MapActionButton icon={Download} label="Update" map={map} onPress={onInstall} />
      )}
      {isInstalled && onUse && <MapActionButton label="Use for group" map={map} onPress={onUse} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summaryRow: { flexDirection: 'row', gap: spacing.md },
  detailColumn: { flex: 1, justifyContent: 'space-between', gap: spacing.sm },
  centeredColumn: { justifyContent: 'center' },
  names: { alignItems: 'flex-start', gap: 2 },
  installationRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  installedMark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
