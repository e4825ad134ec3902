import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../hooks/useServices.js';
import { colors } from '../../styles/colors.js';
import { radii, spacing } from '../../styles/spacing.js';
import { parseInviteCode } from '../../utils/inviteCode.js';
import { Button } from '../Button.js';
import { ErrorMessage } from '../ErrorMessage.js';
import { Footer } from '../Footer.js';
import { SheetHeader } from '../SheetHeader.js';

const VIEWFINDER_CORNERS =
  'M18 32v-8a6 6 0 0 1 6-6h8M68 18h8a6 6 0 0 1 6 6v8M82 68v8a6 6 0 0 1-6 6h-8M32 82h-8a6 6 0 0 1-6-6v-8';

/** Scans until it sees an invite, and calls `onScanInvite` once with its code. */
export function QrScannerContent({ onScanInvite, onClose }) {
  const { QrScannerView } = useServices().device.camera;
  const [hasForeignCode, setHasForeignCode] = useState(false);
  // The camera reports a code in every frame, and each join attempt counts toward a rate limit.
  const hasReportedInviteRef = useRef(false);

  function handleScan(text) {
    const inviteCode = parseInviteCode(text);
    setHasForeignCode(inviteCode === null);
    if (inviteCode && !hasReportedInviteRef.current) {
      hasReportedInviteRef.current = true;
      onScanInvite(inviteCode);
    }
  }

  return (
    <>
      <SheetHeader
        onClose={onClose}
        subtitle="Your friend finds it in Group settings."
        title="Scan the QR code"
      />
      <View style={styles.preview}>
        <QrScannerView onScan={handleScan} style={StyleSheet.absoluteFill} />
        <View accessible accessibilityLabel="Camera view" role="img" style={styles.viewfinder}>
          <Svg height="100%" viewBox="0 0 100 100" width="100%">
            <Path
              d={VIEWFINDER_CORNERS}
              fill="none"
              stroke={hasForeignCode ? colors.dangerText : colors.text}
              strokeLinecap="round"
              strokeWidth={1.2}
            />
          </Svg>
        </View>
      </View>
      <Footer>
        {hasForeignCode && <ErrorMessage message="That QR code isn’t a Hereabouts invite." />}
        <Button label="Type the code instead" onPress={onClose} variant="secondary" />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 350,
    flexShrink: 1,
    marginHorizontal: spacing.screenMargin,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.dialogScrim,
  },
  viewfinder: { flex: 1, pointerEvents: 'none' },
});
