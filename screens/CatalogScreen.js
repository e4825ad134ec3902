import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CatalogList } from '../components/catalog/CatalogList.js';
import { ChangeMapDialog } from '../components/catalog/ChangeMapDialog.js';
import { RemoveMapDialog } from '../components/catalog/RemoveMapDialog.js';
import { Screen } from '../components/Screen.js';
import { ScreenHeader } from '../components/ScreenHeader.js';
import { SearchField } from '../components/SearchField.js';
import { useGroup } from '../hooks/useGroup.js';
import { useServices } from '../hooks/useServices.js';
import { spacing } from '../styles/spacing.js';

const QUERY_MAX_LENGTH = 100;

/** With the route parameter `groupId`, it also offers installed maps as that group's map. */
export function CatalogScreen({ navigation, route }) {
  const groupId = route.params?.groupId;
  const { maps } = useServices();
  const group = useGroup(groupId);
  const [query, setQuery] = useState('');
  const [dialog, setDialog] = useState(null);

  function canUseMap(map) {
    return group !== undefined && group.map?.id !== map.id;
  }

  async function handleInstall(map) {
    const isInstalled = await maps.installMap(map.id);
    if (isInstalled && group && !group.map) {
      setDialog((openDialog) => openDialog ?? { kind: 'use', map });
    }
  }

  function returnToGroup() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Screen isCovered={dialog !== null}>
        <ScreenHeader onBack={navigation.goBack} title="Catalog" />
        <SearchField
          maxLength={QUERY_MAX_LENGTH}
          onChangeText={setQuery}
          placeholder="Search by name or place"
          style={styles.searchField}
          value={query}
        />
        <CatalogList
          canUseMap={canUseMap}
          onInstall={handleInstall}
          onRemove={(map) => setDialog({ kind: 'remove', map })}
          onUse={(map) => setDialog({ kind: 'use', map })}
          query={query.trim()}
        />
      </Screen>
      <ChangeMapDialog
        groupId={groupId}
        onChanged={returnToGroup}
        onClose={() => setDialog(null)}
        venueMap={dialog?.kind === 'use' ? dialog.map : null}
      />
      <RemoveMapDialog
        map={dialog?.kind === 'remove' ? dialog.map : null}
        onClose={() => setDialog(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.md },
});
