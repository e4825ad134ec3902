import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../styles/colors.js';
import { radii, spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { getFirstName } from '../../utils/text.js';
import { Avatar } from '../Avatar.js';
import { Illustration } from '../Illustration.js';

const PIN_OUTLINE = 'M24 67.8A34 34 0 1 1 48 67.8L36 86Z';

/** An enlarged picture of how `name` will appear on a friend's map. */
export function MarkerPreview({ name }) {
  return (
    <Illustration name="markerPreview">
      <View style={styles.marker}>
        <Svg height={90} width={72}>
          <Path
            d={PIN_OUTLINE}
            fill={colors.background}
            stroke={colors.surfaceLight}
            strokeLinejoin="round"
            strokeWidth={2}
          />
        </Svg>
        <Avatar name={name || '?'} size={58} style={styles.avatar} />
        <View style={styles.label}>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.name}>
            {name ? getFirstName(name) : 'You'}
          </Text>
          <Text allowFontScaling={false} style={styles.age}>
            now
          </Text>
        </View>
      </View>
    </Illustration>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 114, top: 72, width: 220, alignItems: 'center' },
  avatar: { position: 'absolute', top: 7 },
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  name: { ...typography.bodyStrong, flexShrink: 1 },
  age: { ...typography.bodyStrong, color: colors.sharingActive },
});
