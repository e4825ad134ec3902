import { StyleSheet, Text } from 'react-native';
import { useAgeLabel } from '../../hooks/useAgeLabel.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useStoreState } from '../../hooks/useStoreState.js';
import { isSessionActive } from '../../stores/selectors.js';
import { colors } from '../../styles/colors.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';

function selectLatestTimestampMs(groupPositions = {}) {
  const timestampsMs = Object.values(groupPositions).map((position) => position.timestampMs);
  return timestampsMs.length > 0 ? Math.max(...timestampsMs) : null;
}

/** How many of `members` share. Offline that is unknown, so it gives the age of the last update. */
export function SharingCount({ groupId, members }) {
  const isOffline = useStoreState('connection', (state) => state.isOffline);
  const latestTimestampMs = useStoreState('positions', (state) =>
    isOffline ? selectLatestTimestampMs(state.positionsByGroupId[groupId]) : null,
  );
  const updateAge = useAgeLabel(latestTimestampMs);
  const sharingCount = useCurrentTime(
    (nowMs) => members.filter((member) => isSessionActive(member.shareSession, nowMs)).length,
  );

  const offlineText = updateAge ? `Updated ${updateAge}` : 'No positions yet';
  const onlineText = sharingCount > 0 ? `${sharingCount} sharing` : 'Nobody is sharing';
  return (
    <Text
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      style={!isOffline && sharingCount > 0 ? styles.activeCount : typography.secondary}
    >
      {isOffline ? offlineText : onlineText}
    </Text>
  );
}

const styles = StyleSheet.create({
  activeCount: { ...typography.secondaryStrong, color: colors.sharingActive },
});
