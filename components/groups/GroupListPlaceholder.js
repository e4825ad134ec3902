import { useServices } from '../../hooks/useServices.js';
import { EmptyState } from '../EmptyState.js';
import { LoadFailure } from '../LoadFailure.js';
import { SkeletonList } from '../SkeletonList.js';
import { NewGroupIllustration } from './NewGroupIllustration.js';

/** The loading, failed or empty state of the group list. */
export function GroupListPlaceholder({ loadStatus, loadError, thumbnailSize }) {
  const { groups } = useServices();

  if (loadStatus === 'loading') {
    return <SkeletonList accessibilityLabel="Loading groups" thumbnailSize={thumbnailSize} />;
  }
  if (loadStatus === 'failed') {
    return (
      <LoadFailure
        error={loadError}
        onRetry={groups.loadGroups}
        title="Couldn’t load your groups"
      />
    );
  }
  return (
    <EmptyState
      illustration={<NewGroupIllustration />}
      message="Start one for your next festival, ski trip or city break, or join with a friend’s invite."
      title="No groups yet"
    />
  );
}
