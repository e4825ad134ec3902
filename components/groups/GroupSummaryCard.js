import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, Text, View } from 'react-native';
import { selectMember } from '../../stores/selectors.js';
import { spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { formatCount } from '../../utils/countFormat.js';
import { getFirstName } from '../../utils/text.js';
import { Card } from '../Card.js';
import { MapThumbnail } from '../catalog/MapThumbnail.js';
import { IconButton } from '../IconButton.js';

export function GroupSummaryCard({ group, isCreator, onRename }) {
  // Null between the creator's departure and the update that names the successor.
  const creator = selectMember(group, group.creatorId);

  return (
    <Card style={styles.card}>
      <MapThumbnail map={group.map} size={48} />
      <View accessible style={styles.textColumn}>
        <Text style={typography.heading}>{group.name}</Text>
        <Text style={typography.secondary}>
          {formatCount(group.members.length, 'member')}
          {creator && ` · Created by ${isCreator ? 'you' : getFirstName(creator.displayName)}`}
        </Text>
      </View>
      {isCreator && (
        <IconButton accessibilityLabel="Rename group" icon={Pencil} onPress={onRename} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  textColumn: { flex: 1 },
});
