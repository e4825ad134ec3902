import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { colors } from '../../styles/colors.js';
import { sizes, spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { Card } from '../Card.js';
import { ErrorMessage } from '../ErrorMessage.js';
import { PressableRow } from '../PressableRow.js';
import { SwitchIndicator } from '../SwitchIndicator.js';

const LABEL = 'Arrival notifications';
const DESCRIPTION =
  'When friends reach an area, while the app is open or you’re sharing. Missed ones don’t arrive later.';

/** Shows the requested state at once, and returns to the saved one if the request fails. */
export function ArrivalsSwitch({ group }) {
  const { groups } = useServices();
  const [isOnRequested, setIsOnRequested] = useState(group.arrivalsOn);
  const update = useAsyncAction((arrivalsOn) => {
    setIsOnRequested(arrivalsOn);
    return groups.setArrivalsOn(group.id, arrivalsOn);
  });
  const isOn = update.isPending ? isOnRequested : group.arrivalsOn;

  return (
    <Card>
      <PressableRow
        accessibilityHint={DESCRIPTION}
        accessibilityLabel={LABEL}
        accessibilityRole="switch"
        aria-busy={update.isPending}
        aria-checked={isOn}
        onPress={() => update.run(!isOn)}
      >
        <View style={styles.content}>
          <View style={styles.labelRow}>
            <Bell color={colors.primaryText} size={sizes.icon} />
            <Text style={styles.label}>{LABEL}</Text>
            <SwitchIndicator isOn={isOn} />
          </View>
          <Text style={styles.description}>{DESCRIPTION}</Text>
          <ErrorMessage error={update.error} />
        </View>
      </PressableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { ...typography.bodyStrong, flex: 1 },
  description: { ...typography.caption, color: colors.textMuted, fontWeight: '400' },
});
