import { StyleSheet, Text, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useStoreState } from '../../hooks/useStoreState.js';
import { spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { Button } from '../Button.js';
import { ErrorMessage } from '../ErrorMessage.js';

/** Explains and offers the optional background permission. Renders nothing once it is granted. */
export function BackgroundPermissionPrompt() {
  const { device, location } = useServices();
  const permissions = useStoreState('location', (state) => state.permissions);
  const needsSettings =
    permissions?.foreground === 'denied' || permissions?.canAskBackground === false;
  const request = useAsyncAction(() =>
    needsSettings ? device.system.openSettings() : location.requestBackgroundPermission(),
  );
  if (permissions?.background === 'granted') {
    return null;
  }

  return (
    <>
      <View style={styles.row}>
        <View accessible style={styles.textColumn}>
          <Text style={typography.secondaryStrong}>Keep sharing in your pocket</Text>
          <Text style={typography.secondary}>
            Background location is optional. Without it, friends see you move only while the app is
            open.
          </Text>
        </View>
        <Button
          accessibilityLabel={
            needsSettings ? 'Settings for background location' : 'Allow background location'
          }
          isLoading={request.isPending}
          label={needsSettings ? 'Settings' : 'Allow'}
          onPress={request.run}
          size="compact"
          variant="secondary"
        />
      </View>
      <ErrorMessage error={request.error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xs },
  textColumn: { flex: 1 },
});
