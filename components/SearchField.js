import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors.js';
import { sizes, spacing } from '../styles/spacing.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchField({ placeholder, value, onChangeText, ...fieldProps }) {
  return (
    <TextField
      accessibilityLabel={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      inputStyle={styles.input}
      leading={
        <View style={styles.searchIcon}>
          <Search color={colors.textMuted} size={sizes.icon} />
        </View>
      }
      onChangeText={onChangeText}
      placeholder={placeholder}
      role="searchbox"
      trailing={
        value !== '' && (
          <IconButton
            accessibilityLabel="Clear search"
            icon={X}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
            variant="plain"
          />
        )
      }
      value={value}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  searchIcon: { marginLeft: spacing.lg },
  input: { paddingHorizontal: spacing.md },
  clearButton: { marginRight: spacing.xs },
});
