import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, Text } from 'react-native';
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
  const listRef = useRef(null);
  const pressedAreaRef = useRef(null);
  const selectedArea = location?.area ?? null;
  const isPinSelected = location !== null && selectedArea === null;

  // A place that was chosen on the map moves to the start of the list, where it can be seen.
  const [firstArea, setFirstArea] = useState(selectedArea);
  useEffect(() => {
    if (selectedArea && selectedArea === pressedAreaRef.current) return;
    pressedAreaRef.current = null;
    setFirstArea(selectedArea);
    listRef.current.scrollToOffset({ offset: 0 });
  }, [selectedArea]);
  const otherAreas = venueMap.areas.filter((area) => area.id !== firstArea?.id);

  function handlePressArea(area) {
    pressedAreaRef.current = area;
    onSelectArea(area);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      accessibilityLabel="Place"
      accessibilityRole="radiogroup"
      contentContainerStyle={styles.chips}
      data={firstArea ? [firstArea, ...otherAreas] : otherAreas}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Chip
          isSelected={isPinSelected}
          label={isPinSelected ? 'Dropped pin' : 'Drop a pin'}
          onPress={isPinSelected ? undefined : onDropPin}
        />
      }
      renderItem={({ item: area }) => (
        <Chip
          isSelected={area === selectedArea}
          label={getAreaLabel(venueMap, area)}
          onPress={() => handlePressArea(area)}
        />
      )}
      showsHorizontalScrollIndicator={false}
    />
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
