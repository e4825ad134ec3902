import Download from 'lucide-react-native/icons/download';
import { StyleSheet, Text, View } from 'react-native';
import { useMapInstallation } from '../../hooks/useMapInstallation.js';
import { useMapSummary } from '../../hooks/useMapSummary.js';
import { useMapUsers } from '../../hooks/useMapUsers.js';
import { useServices } from '../../hooks/useServices.js';
import { colors } from '../../styles/colors.js';
import { radii, sizes, spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { formatMapPlace, formatMapUsers } from '../../utils/mapFormat.js';
import { formatFileSize } from '../../utils/unitFormat.js';
import { AvatarStack } from '../AvatarStack.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { ErrorMessage } from '../ErrorMessage.js';
import { Heading } from '../Heading.js';
import { DownloadProgress } from './DownloadProgress.js';
import { MapThumbnail } from './MapThumbnail.js';
import { NoMapPrompt } from './NoMapPrompt.js';

/** Offers to install `mapId`, which the group or some of its members use. */
export function MapSuggestionCard({ groupId, mapId, onBrowseCatalog }) {
  const { maps } = useServices();
  const map = useMapSummary(groupId, mapId);
  const users = useMapUsers(groupId, mapId);
  const { download, error } = useMapInstallation(map);
  if (!map) {
    return (
      <NoMapPrompt
        message="Your friends’ map hasn’t loaded. You can look for it in the catalog."
        onBrowseCatalog={onBrowseCatalog}
      />
    );
  }

  return (
    <View style={styles.container}>
      <MapThumbnail map={map} style={styles.cover} />
      <Card style={styles.details}>
        <View style={styles.usersRow}>
          {users.length > 0 && <AvatarStack members={users} />}
          <Text style={styles.usersText}>{formatMapUsers(users)}</Text>
        </View>
        <View style={styles.names}>
          <Heading style={typography.title}>{map.name}</Heading>
          <Text style={typography.secondary}>
            {formatMapPlace(map)} · {formatFileSize(map.fileBytes)}
          </Text>
        </View>
        <ErrorMessage error={error} />
        {download ? (
          <DownloadProgress download={download} map={map} style={styles.progress} />
        ) : (
          <Button
            icon={Download}
            label={error ? 'Try again' : 'Install'}
            onPress={() => maps.installMap(mapId)}
          />
        )}
        <Button label="Browse catalog" onPress={onBrowseCatalog} size="compact" variant="link" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  // The cover takes the height that remains, so that the button is visible on a small phone.
  cover: {
    flexGrow: 1,
    minHeight: 64,
    maxHeight: 236,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  details: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  usersRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  usersText: { ...typography.secondary, flex: 1, color: colors.text },
  names: { gap: 2, marginBottom: spacing.xs },
  progress: { minHeight: sizes.button },
});
