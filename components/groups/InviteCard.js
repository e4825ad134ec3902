import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useClipboardCopy } from '../../hooks/useClipboardCopy.js';
import { useInviteSharing } from '../../hooks/useInviteSharing.js';
import { colors } from '../../styles/colors.js';
import { radii, sizes, spacing } from '../../styles/spacing.js';
import { typography } from '../../styles/typography.js';
import { formatInviteCode } from '../../utils/inviteCode.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { ErrorMessage } from '../ErrorMessage.js';
import { IconButton } from '../IconButton.js';

const COPIED_MESSAGE = 'Code copied.';

/** The invite as a QR code, a code and a link. Only the creator passes `onRegenerate`. */
export function InviteCard({ group, onRegenerate }) {
  const sharing = useInviteSharing(group);
  const copy = useClipboardCopy(group.inviteCode);
  useAnnouncement(copy.isCopied ? COPIED_MESSAGE : null);

  return (
    <Card style={[styles.card, onRegenerate && styles.cardWithLink]}>
      <View accessible accessibilityLabel="Invite QR code" role="img" style={styles.qrCode}>
        <QRCode
          backgroundColor={colors.surfaceLight}
          color={colors.textOnLight}
          size={148}
          value={group.inviteUrl}
        />
      </View>
      <View style={styles.codeSection}>
        <View style={styles.codeRow}>
          <View style={styles.centeringSpacer} />
          <Text
            accessibilityLabel={`Code ${[...group.inviteCode].join(' ')}`}
            allowFontScaling={false}
            style={styles.code}
            testID="invite-code"
          >
            {formatInviteCode(group.inviteCode)}
          </Text>
          <IconButton
            accessibilityLabel="Copy code"
            icon={copy.isCopied ? Check : Copy}
            onPress={copy.run}
          />
        </View>
        <Text style={styles.note}>
          {copy.isCopied ? COPIED_MESSAGE : 'Anyone with this invite can join.'}
        </Text>
      </View>
      <ErrorMessage error={sharing.error ?? copy.error} />
      <Button icon={Share} label="Share link" onPress={sharing.run} />
      {onRegenerate && (
        <Button
          icon={RefreshCw}
          label="Regenerate invite"
          onPress={onRegenerate}
          size="compact"
          variant="link"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  cardWithLink: { paddingBottom: spacing.sm },
  qrCode: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceLight,
  },
  codeSection: { marginBottom: spacing.sm },
  codeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  centeringSpacer: { width: sizes.touchTarget, flexShrink: 1 },
  code: { ...typography.display, flexShrink: 0, letterSpacing: 1 },
  note: { ...typography.secondary, textAlign: 'center' },
});
