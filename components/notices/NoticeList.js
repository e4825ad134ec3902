import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreState } from '../../hooks/useStoreState.js';
import { spacing } from '../../styles/spacing.js';
import { NoticeBanner } from './NoticeBanner.js';

const MAX_VISIBLE_COUNT = 2;
/** Keeps the back button and the sharing status of the screen below visible. */
const TOP_BAR_HEIGHT = 64;

/** Shows the oldest notices above every screen; the others follow as these are dismissed. */
export function NoticeList({ onOpenGroup }) {
  const insets = useSafeAreaInsets();
  const notices = useStoreState('notices', (state) => state.notices.slice(0, MAX_VISIBLE_COUNT));

  return (
    <View style={[styles.list, { top: insets.top + TOP_BAR_HEIGHT }]}>
      {notices.map((notice) => (
        <NoticeBanner key={notice.id} notice={notice} onOpenGroup={onOpenGroup} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    position: 'absolute',
    left: spacing.mapMargin,
    right: spacing.mapMargin,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
