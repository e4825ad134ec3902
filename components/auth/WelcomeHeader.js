import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import logoImage from '../../assets/logo.webp';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { Heading } from '../Heading.js';
import { Illustration } from '../Illustration.js';

export function WelcomeHeader() {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Image accessibilityLabel="" source={logoImage} style={styles.logo} />
        <Text allowFontScaling={false} style={typography.title}>
          Hereabouts
        </Text>
      </View>
      <Illustration name="signIn" style={styles.illustration} />
      <Heading style={[isNarrow ? typography.title : styles.largeTagline, styles.tagline]}>
        Find your friends{'\n'}on the venue’s map
      </Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, justifyContent: 'space-evenly', paddingTop: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  logo: { width: 36, height: 36 },
  illustration: { marginHorizontal: -spacing.screenMargin, marginBottom: spacing.sm },
  largeTagline: { ...typography.display, marginBottom: spacing.lg },
  tagline: { textAlign: 'center' },
});
