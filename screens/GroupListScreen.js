import MapIcon from 'lucide-react-native/icons/map';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';
import { CardList } from '../components/CardList.js';
import { ErrorMessage } from '../components/ErrorMessage.js';
import { GroupCard } from '../components/groups/GroupCard.js';
import { GroupListActions } from '../components/groups/GroupListActions.js';
import { GroupListPlaceholder } from '../components/groups/GroupListPlaceholder.js';
import { IconButton } from '../components/IconButton.js';
import { OfflineBanner } from '../components/OfflineBanner.js';
import { Screen } from '../components/Screen.js';
import { ScreenHeader } from '../components/ScreenHeader.js';
import { LocationBanner } from '../components/sharing/LocationBanner.js';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout.js';
import { useServices } from '../hooks/useServices.js';
import { useSortedGroups } from '../hooks/useSortedGroups.js';
import { useStoreState } from '../hooks/useStoreState.js';
import { hasShares } from '../stores/selectors.js';
import { spacing } from '../styles/spacing.js';

export function GroupListScreen({ navigation }) {
  const services = useServices();
  const groups = useSortedGroups();
  const loadStatus = useStoreState('groups', (state) => state.loadStatus);
  const loadError = useStoreState('groups', (state) => state.loadError);
  const isOffline = useStoreState('connection', (state) => state.isOffline);
  const isSharing = useStoreState('sharing', hasShares);
  const thumbnailSize = useIsNarrowLayout() ? 56 : 76;
  const isEmpty = groups.length === 0;

  const footer = (
    <GroupListActions
      isStacked={isEmpty && loadStatus === 'loaded'}
      onCreate={() => navigation.navigate('CreateGroup')}
      onJoin={() => navigation.navigate('JoinGroup')}
    />
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Groups">
        <IconButton
          accessibilityLabel="Catalog"
          icon={MapIcon}
          onPress={() => navigation.navigate('Catalog')}
        />
        <IconButton
          accessibilityLabel="Account"
          icon={UserRound}
          onPress={() => navigation.navigate('Account')}
        />
      </ScreenHeader>
      {!isEmpty && <OfflineBanner style={styles.banner} />}
      {!isEmpty && !isOffline && <ErrorMessage error={loadError} style={styles.banner} />}
      {isSharing && <LocationBanner style={styles.banner} />}
      <CardList
        data={groups}
        ListEmptyComponent={
          <GroupListPlaceholder
            loadError={loadError}
            loadStatus={loadStatus}
            thumbnailSize={thumbnailSize}
          />
        }
        onRefresh={services.groups.loadGroups}
        renderItem={({ item: group }) => (
          <GroupCard
            group={group}
            onPress={() => navigation.navigate('GroupMap', { groupId: group.id })}
            thumbnailSize={thumbnailSize}
          />
        )}
        testID="group-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.screenMargin,
    marginBottom: spacing.md,
  },
});
