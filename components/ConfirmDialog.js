import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useServices } from '../hooks/useServices.js';
import { radii, spacing } from '../styles/spacing.js';
import { typography } from '../styles/typography.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { ErrorMessage } from './ErrorMessage.js';
import { Heading } from './Heading.js';
import { IconBadge } from './IconBadge.js';
import { ModalOverlay } from './ModalOverlay.js';

/**
 * Asks before an action. It awaits `onConfirm`, then calls `onClose`; after a rejection it stays
 * open and shows the error. Render it last in the root of a screen.
 */
export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  warning,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}) {
  const { haptics } = useServices().device;
  const insets = useSafeAreaInsets();
  const { run, isPending, error, clearError } = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  useAnnouncement(isVisible ? title : null);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
    if (isVisible && isDestructive) {
      haptics.playFeedback('warning');
    }
  }, [isVisible, isDestructive, haptics]);

  // A pending request cannot be withdrawn, and closing the dialog would hide its error.
  function handleCancel() {
    if (!isPending) {
      clearError();
      onClose();
    }
  }

  return (
    <ModalOverlay isVisible={isVisible} onClose={handleCancel} variant="dialog">
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Card role="alertdialog" style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <IconBadge icon={icon} isDestructive={isDestructive} />
            <View style={styles.section}>
              <Heading style={styles.title}>{title}</Heading>
              <Text style={styles.message}>{message}</Text>
              {warning && <Text style={styles.warning}>{warning}</Text>}
            </View>
          </ScrollView>
          <ErrorMessage error={error} />
          <View style={styles.section}>
            <Button
              isLoading={isPending}
              label={confirmLabel}
              onPress={run}
              variant={isDestructive ? 'danger' : 'primary'}
            />
            <Button
              disabled={isPending}
              label={cancelLabel}
              onPress={handleCancel}
              variant="secondary"
            />
          </View>
        </Card>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screenMargin,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  section: { gap: spacing.sm },
  title: { ...typography.title, textAlign: 'center' },
  message: { ...typography.bodyMuted, textAlign: 'center' },
  warning: { ...typography.bodyStrong, textAlign: 'center' },
});
