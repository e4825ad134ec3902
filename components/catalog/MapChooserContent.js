import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { useActiveMapId } from '../../hooks/useActiveMapId.js';
import { useGroup } from '../../hooks/useGroup.js';
import { useInstalledMaps } from '../../hooks/useInstalledMaps.js';
import { spacing } from '../../styles/spacing.js';
import { Button } from '../Button.js';
import { EmptyState } from '../EmptyState.js';
import { Footer } from '../Footer.js';
import { ScrollContent } from '../ScrollContent.js';
import { SheetHeader } from '../SheetHeader.js';
import { MapOption } from './MapOption.js';

/** Lists the installed maps, the active one first. Choosing the group's own map only closes it. */
export function MapChooserContent({ groupId, onSelectMap, onBrowseCatalog, onClose }) {
  const groupMapId = useGroup(groupId)?.map?.id;
  const activeMapId = useActiveMapId(groupId);
  const installedMaps = useInstalledMaps();
  const orderedMaps = [
    ...installedMaps.filter((map) => map.id === activeMapId),
    ...installedMaps.filter((map) => map.id !== activeMapId),
  ];

  return (
    <>
      <SheetHeader onClose={onClose} subtitle="Installed on this phone" title="Choose a map" />
      <ScrollContent contentStyle={styles.options}>
        {orderedMaps.map((map) => (
          <MapOption
            key={map.id}
            groupId={groupId}
            isSelected={map.id === activeMapId}
            map={map}
            onPress={() => (map.id === groupMapId ? onClose() : onSelectMap(map))}
          />
        ))}
        {orderedMaps.length === 0 && (
          <EmptyState
            icon={MapIcon}
            message="Find your venue in the catalog."
            title="No maps installed"
          />
        )}
      </ScrollContent>
      <Footer>
        <Button
          icon={Search}
          label="Browse catalog"
          onPress={onBrowseCatalog}
          variant={orderedMaps.length === 0 ? 'primary' : 'secondary'}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, paddingBottom: spacing.xs },
});
