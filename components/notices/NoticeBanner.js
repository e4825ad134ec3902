import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useGroup } from '../../hooks/useGroup.js';
import { useServices } from '../../hooks/useServices.js';
import { selectMember } from '../../stores/selectors.js';
import { colors, shadows } from '../../styles/colors.js';
import { durations } from '../../styles/motion.js';
import { radii, sizes, spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';
import { Avatar } from '../Avatar.js';
import { PressableScale } from '../PressableScale.js';

const BADGE_SIZE = 36;
const ICONS_BY_KIND = {
  arrival: MapPin,
  meetingPoint: Flag,
  removed: UserMinus,
  shareEnded: TimerOff,
};

function NoticeBadge({ notice, group }) {
  const member = selectMember(group, notice.userId);
  if (notice.kind === 'arrival' && member) {
    return <Avatar color={member.color} name={member.displayName} size={BADGE_SIZE} />;
  }
  const Icon = ICONS_BY_KIND[notice.kind];
  return (
    <View style={styles.badge}>
      <Icon color={colors.text} size={sizes.icon} />
    </View>
  );
}

function NoticeText({ notice }) {
  if (!notice.areaName) {
    return notice.text;
  }
  return (
    <>
      <Text style={typography.secondaryStrong}>{notice.displayName}</Text> arrived at{' '}
      <Text style={typography.secondaryStrong}>{notice.areaName}</Text>
    </>
  );
}

/** Dismisses itself after a few seconds. A tap opens its group, if the user is still a member. */
export function NoticeBanner({ notice, onOpenGroup }) {
  const { notices } = useServices();
  const group = useGroup(notice.groupId);
  const TrailingIcon = group ? ChevronRight : X;
  useAnnouncement(notice.text);

  useEffect(() => {
    const timeoutId = setTimeout(() => notices.dismissNotice(notice.id), durations.noticeVisible);
    return () => clearTimeout(timeoutId);
  }, [notice.id, notices]);

  function handlePress() {
    notices.dismissNotice(notice.id);
    if (group) {
      onOpenGroup(group.id);
    }
  }

  return (
    <Animated.View accessibilityRole="alert" entering={FadeInUp.duration(durations.sheet)}>
      <PressableScale
        accessibilityHint={group ? `Opens ${group.name}` : 'Dismisses this notice'}
        accessibilityLabel={notice.text}
        onPress={handlePress}
        style={styles.banner}
      >
        <NoticeBadge group={group} notice={notice} />
        <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.text}>
          <NoticeText notice={notice} />
        </Text>
        <TrailingIcon color={colors.textMuted} size={sizes.icon} />
      </PressableScale>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shadows.floating,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primary,
  },
  text: { ...typography.secondary, flex: 1, color: colors.text },
});
