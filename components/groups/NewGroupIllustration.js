import { StyleSheet } from 'react-native';
import { useStoreState } from '../../hooks/useStoreState.js';
import { Avatar } from '../Avatar.js';
import { Illustration } from '../Illustration.js';

/** A map with the user's marker, and empty markers for friends. */
export function NewGroupIllustration() {
  const displayName = useStoreState('session', (state) => state.user?.displayName ?? '');

  return (
    <Illustration name="noGroups">
      <Avatar name={displayName} size={66} style={styles.markerAvatar} />
    </Illustration>
  );
}

const styles = StyleSheet.create({
  // The position of the central marker in the artwork.
  markerAvatar: { position: 'absolute', left: 153, top: 93 },
});
