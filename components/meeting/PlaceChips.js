import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { colors } from '../../styles/colors.js';
import { radii, sizes, spacing } from '../../styles/spacing.js';
import { LIMITED_FONT_SCALE, typography } from '../../styles/typography.js';
import { PressableScale } from '../PressableScale.js';

function Chip({ label, isSelected, ...pressableProps }) {
  return (
    <PressableScale
      accessibilityLabel={label}
      accessibilityRole="radio"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...pressableProps}
    >
      {isSelected && <Check color={colors.text} size={sizes.smallIcon} />}
      <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={typography.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

function getAreaLabel({ floors }, area) {
  const floor = floors.find(({ id }) => id === area.floorId);
  return floors.length > 1 ? `${area.name} · ${floor.label}` : area.name;
}

/** A pin and the map's named areas, so that a place can also be chosen without touching the map. */
export function PlaceChips({ venueMap, location, onDropPin, onSelectArea }) {
  const scrollViewRef = useRef(null);
  const offsetsByAreaIdRef = useRef(new Map());
  const selectedAreaId = location?.area?.id;
  const isPinSelected = location !== null && selectedAreaId === undefined;

  useEffect(() => {
    const offsetX = offsetsByAreaIdRef.current.get(selectedAreaId) ?? 0;
    scrollViewRef.current.scrollTo({ x: Math.max(0, offsetX - sizes.button) });
  }, [selectedAreaId]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      accessibilityLabel="Place"
      accessibilityRole="radiogroup"
      contentContainerStyle={styles.chips}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <Chip
        isSelected={isPinSelected}
        label={isPinSelected ? 'Dropped pin' : 'Drop a pin'}
        onPress={isPinSelected ? undefined : onDropPin}
      />
      {venueMap.areas.map((area) => (
        <Chip
          key={area.id}
          isSelected={area.id === selectedAreaId}
          label={getAreaLabel(venueMap, area)}
          onLayout={(event) => offsetsByAreaIdRef.current.set(area.id, event.nativeEvent.layout.x)}
          onPress={() => onSelectArea(area)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin },
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg - 2,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { borderColor: colors.borderFocus, backgroundColor: colors.surfaceSelected },
});
