import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, Text, useWindowDimensions } from 'react-native';
import { spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';
import { searchCountries } from '../../utils/countries.js';
import { EmptyState } from '../EmptyState.js';
import { PressableRow } from '../PressableRow.js';
import { RadioIndicator } from '../RadioIndicator.js';
import { SearchField } from '../SearchField.js';
import { SheetHeader } from '../SheetHeader.js';

function CountryRow({ country, isSelected, onPress }) {
  return (
    <PressableRow
      accessibilityLabel={`${country.name}, ${country.callingCode}`}
      accessibilityRole="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <Text allowFontScaling={false} style={styles.flag}>
        {country.flag}
      </Text>
      <Text style={styles.name}>{country.name}</Text>
      <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={typography.bodyMuted}>
        {country.callingCode}
      </Text>
      <RadioIndicator isSelected={isSelected} />
    </PressableRow>
  );
}

export function CountryPickerContent({ selectedRegionCode, onSelectRegion, onClose }) {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const countries = useMemo(
    () => searchCountries(query, selectedRegionCode),
    [query, selectedRegionCode],
  );

  return (
    <>
      <SheetHeader onClose={onClose} title="Country code" />
      <SearchField
        onChangeText={setQuery}
        placeholder="Search countries"
        style={styles.searchField}
        value={query}
      />
      <FlatList
        data={countries}
        initialNumToRender={14}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(country) => country.regionCode}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            message="Try its English name, or a code such as +44."
            style={styles.emptyState}
            title="No country found"
          />
        }
        renderItem={({ item: country }) => (
          <CountryRow
            country={country}
            isSelected={country.regionCode === selectedRegionCode}
            onPress={() => onSelectRegion(country.regionCode)}
          />
        )}
        // Shrinks to fit, so that the sheet keeps its full height whatever the result count.
        style={{ height }}
        windowSize={5}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.md },
  row: { paddingHorizontal: spacing.screenMargin },
  flag: { ...typography.body, fontSize: 24, lineHeight: 30 },
  name: { ...typography.body, flex: 1, minWidth: 0 },
  emptyState: { padding: spacing.xxl },
});
