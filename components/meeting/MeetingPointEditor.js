import Flag from 'lucide-react-native/icons/flag';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useServices } from '../../hooks/useServices.js';
import { spacing } from '../../styles/spacing.js';
import { isValidName, MEETING_LABEL_MAX_LENGTH, normalizeName } from '../../utils/nameRules.js';
import { Button } from '../Button.js';
import { ErrorMessage } from '../ErrorMessage.js';
import { MapPanel } from '../map/MapPanel.js';
import { SheetHeader } from '../SheetHeader.js';
import { TextField } from '../TextField.js';
import { PlaceChips } from './PlaceChips.js';

const FIELD_LABEL = 'Label (optional)';
// On a shorter screen the editor is more compact, to leave enough of the map for choosing a place.
const MIN_REGULAR_SCREEN_HEIGHT = 700;

/**
 * Takes the place of the bottom panel. It is not a modal sheet, because the map stays in use.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useMeetingDraft.js').useMeetingDraft>} props.draft
 */
export function MeetingPointEditor({ scene, draft, onDropPinAtCenter, onCancel }) {
  const { group, venueMap } = scene;
  const { label, location, actions } = draft;
  const { meetingPoints, device } = useServices();
  const scrollViewRef = useRef(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT;

  const save = useAsyncAction(async () => {
    clear.clearError();
    await actions.saveDraft();
    device.haptics.playFeedback('success');
    actions.closeEditor();
  });
  const clear = useAsyncAction(async () => {
    save.clearError();
    await meetingPoints.clearMeetingPoint(group.id);
    actions.closeEditor();
  });

  const isLabelValid = normalizeName(label) === '' || isValidName(label, MEETING_LABEL_MAX_LENGTH);
  const buttonSize = isCompact ? 'compact' : 'regular';

  return (
    <MapPanel onSwipeDown={onCancel} testID="meeting-point-editor">
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        // The keyboard shrinks this view, and the field at its end must stay visible.
        onLayout={() => isKeyboardVisible && scrollViewRef.current.scrollToEnd()}
        style={styles.form}
      >
        <SheetHeader
          onClose={onCancel}
          subtitle={
            isCompact ? 'Tap an area, or long-press.' : 'Tap an area, or long-press to drop a pin.'
          }
          title="Meeting point"
        />
        <PlaceChips
          location={location}
          onDropPin={onDropPinAtCenter}
          onSelectArea={actions.selectArea}
          venueMap={venueMap}
        />
        <TextField
          accessibilityLabel={FIELD_LABEL}
          label={isCompact ? undefined : FIELD_LABEL}
          maxGraphemes={MEETING_LABEL_MAX_LENGTH}
          onChangeText={actions.setLabel}
          placeholder={isCompact ? FIELD_LABEL : 'By the big flag'}
          returnKeyType="done"
          style={styles.section}
          value={label}
        />
      </ScrollView>
      <ErrorMessage
        error={save.error ?? clear.error}
        hint={save.error ? 'Not saved. Your draft is still here.' : 'It was not cleared.'}
        style={styles.section}
      />
      <View style={[styles.section, styles.buttons]}>
        {group.meetingPoint && (
          <Button
            disabled={save.isPending}
            isLoading={clear.isPending}
            label="Clear"
            onPress={clear.run}
            size={buttonSize}
            style={styles.clearButton}
            variant="secondary"
          />
        )}
        <Button
          disabled={!location || !isLabelValid || clear.isPending}
          icon={Flag}
          isLoading={save.isPending}
          label="Save"
          onPress={save.run}
          size={buttonSize}
          style={styles.saveButton}
        />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 0, flexShrink: 1 },
  section: { marginTop: spacing.md, marginHorizontal: spacing.screenMargin },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  clearButton: { flexGrow: 1 },
  saveButton: { flexGrow: 2.5 },
});
