import { Fragment } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useClockTimeFormat } from '../../hooks/useClockTimeFormat.js';
import { colors } from '../../styles/colors.js';
import { surfaces } from '../../styles/surfaces.js';
import { typography } from '../../styles/typography.js';
import { Card } from '../Card.js';
import { Divider } from '../Divider.js';
import { PressableRow } from '../PressableRow.js';
import { RadioIndicator } from '../RadioIndicator.js';

function ShareOptionRow({ option, isSelected, onPress }) {
  const formatTime = useClockTimeFormat();
  const endText = option.endsAtMs === null ? 'No end time' : `Ends ${formatTime(option.endsAtMs)}`;

  return (
    <PressableRow
      accessibilityLabel={`${option.label}, ${endText}`}
      accessibilityRole="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
    >
      <RadioIndicator isSelected={isSelected} />
      <View style={surfaces.labelAndValue}>
        <Text style={typography.bodyStrong}>{option.label}</Text>
        <Text style={[typography.secondary, isSelected && styles.selectedEndText]}>{endText}</Text>
      </View>
    </PressableRow>
  );
}

export function ShareOptionList({ options, selectedOptionId, onSelectOption }) {
  return (
    <Card accessibilityLabel="Duration" accessibilityRole="radiogroup">
      {options.map((option, index) => (
        <Fragment key={option.id}>
          {index > 0 && <Divider />}
          <ShareOptionRow
            isSelected={option.id === selectedOptionId}
            onPress={() => onSelectOption(option.id)}
            option={option}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  selectedEndText: { color: colors.text },
});
