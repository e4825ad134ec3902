import { StyleSheet, Text, View } from 'react-native';
import { useOwnShare } from '../../hooks/useOwnShare.js';
import { radii } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';

/** The user's sharing status and timer, as one line of text that wraps rather than hide the timer. */
export function ShareStatusLabel({ groupId }) {
  const { tone, color, label } = useOwnShare(groupId);

  return (
    <View style={styles.row}>
      <View
        style={[
          styles.dot,
          { borderColor: color },
          tone === 'active' && { backgroundColor: color },
        ]}
      />
      <Text
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={[
          tone === 'off' ? typography.secondary : typography.secondaryStrong,
          styles.label,
          { color },
        ]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  dot: { width: 8, height: 8, borderWidth: 1.5, borderRadius: radii.pill },
  label: { flexShrink: 1, textAlign: 'center' },
});
