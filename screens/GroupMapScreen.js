import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { MapUpdateBanner } from '../components/catalog/MapUpdateBanner.js';
import { InvitePrompt } from '../components/groups/InvitePrompt.js';
import { DamagedMapBanner } from '../components/map/DamagedMapBanner.js';
import { GroupPanel } from '../components/map/GroupPanel.js';
import { MapOverlays } from '../components/map/MapOverlays.js';
import { MapPlaceholder } from '../components/map/MapPlaceholder.js';
import { MapStatusBar } from '../components/map/MapStatusBar.js';
import { MapTopBar } from '../components/map/MapTopBar.js';
import { VenueMapView } from '../components/map/VenueMapView.js';
import { MeetingPointEditor } from '../components/meeting/MeetingPointEditor.js';
import { OfflineBanner } from '../components/OfflineBanner.js';
import { LocationBanner } from '../components/sharing/LocationBanner.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useGroup } from '../hooks/useGroup.js';
import { useLayoutRect } from '../hooks/useLayoutRect.js';
import { useMapFocus } from '../hooks/useMapFocus.js';
import { useMapScene } from '../hooks/useMapScene.js';
import { useMeetingDraft } from '../hooks/useMeetingDraft.js';
import { useServices } from '../hooks/useServices.js';
import { colors } from '../styles/colors.js';
import { spacing } from '../styles/spacing.js';

function GroupMap({ group, navigation }) {
  const groupId = group.id;
  const scene = useMapScene(group);
  const focus = useMapFocus();
  const meetingDraft = useMeetingDraft(scene);
  const [overlay, setOverlay] = useState(null);
  const [damagedMap, setDamagedMap] = useState(null);
  const [clearRect, handleClearAreaLayout] = useLayoutRect();
  const mapViewRef = useRef(null);
  const { isEditing } = meetingDraft;
  const hasMap = scene.venueMap !== null;

  const { location } = useServices();
  useFocusEffect(useCallback(() => location.watchOwnPosition(), [location]));

  // Going back closes a sheet first, then the editor, and only then the screen.
  useBackButton(cancelEditor, isEditing && overlay === null);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isEditing && overlay === null });
  }, [navigation, isEditing, overlay]);

  const { selectItem, clearSelection, releaseCamera } = focus.actions;
  const handlePressItems = useCallback(
    (itemIds) => {
      if (itemIds.length === 1) selectItem(itemIds[0]);
      else setOverlay({ type: 'members', itemIds });
    },
    [selectItem],
  );

  const browseCatalog = () => navigation.navigate('Catalog', { groupId });

  function openShareSheet() {
    Keyboard.dismiss();
    setOverlay({ type: 'share' });
  }

  function openEditor() {
    // An existing meeting point brings itself into view.
    if (scene.meetingLocation?.point) releaseCamera();
    meetingDraft.actions.openEditor();
  }

  function cancelEditor() {
    Keyboard.dismiss();
    if (meetingDraft.hasUnsavedLabel) setOverlay({ type: 'discardDraft' });
    else meetingDraft.actions.closeEditor();
  }

  function dropPinAtCenter() {
    const { floor, point } = mapViewRef.current.getCenter();
    meetingDraft.actions.dropPin(floor, point);
  }

  const banners = (
    <View style={styles.banners}>
      <OfflineBanner />
      {!isEditing && (
        <>
          <LocationBanner />
          {hasMap && damagedMap === scene.venueMap && <DamagedMapBanner mapId={scene.mapId} />}
          <MapUpdateBanner groupId={groupId} />
          <InvitePrompt groupId={groupId} />
        </>
      )}
    </View>
  );

  return (
    <View style={styles.screen}>
      <View aria-hidden={overlay !== null} style={styles.screen}>
        {hasMap && clearRect && (
          <VenueMapView
            key={`${scene.mapId}/${scene.venueMap.version}`}
            ref={mapViewRef}
            clearRect={clearRect}
            focus={focus}
            meetingDraft={meetingDraft}
            onChooseMap={() => setOverlay({ type: 'mapChooser' })}
            onImageError={setDamagedMap}
            onPressItems={handlePressItems}
            scene={scene}
          />
        )}
        {hasMap && <MapStatusBar isDimmed={overlay !== null} />}
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <MapTopBar
            group={group}
            isOverMap={hasMap}
            onBack={isEditing ? cancelEditor : () => navigation.goBack()}
            onOpenSettings={() => navigation.navigate('GroupSettings', { groupId })}
            onPressStatus={openShareSheet}
          />
          {hasMap && banners}
          <View onLayout={handleClearAreaLayout} style={styles.column} testID="map-clear-area">
            {!hasMap && (
              <MapPlaceholder
                banners={banners}
                groupId={groupId}
                mapId={scene.mapId}
                onBrowseCatalog={browseCatalog}
              />
            )}
          </View>
          {isEditing ? (
            <MeetingPointEditor
              draft={meetingDraft}
              onCancel={cancelEditor}
              onDropPinAtCenter={dropPinAtCenter}
              scene={scene}
            />
          ) : (
            <GroupPanel
              onClearSelection={clearSelection}
              onEditMeetingPoint={openEditor}
              onOpenMembers={() => setOverlay({ type: 'members' })}
              onShare={openShareSheet}
              scene={scene}
              selectedItemId={focus.selectedItemId}
            />
          )}
        </KeyboardAvoidingView>
      </View>
      <MapOverlays
        onBrowseCatalog={browseCatalog}
        onChangeOverlay={setOverlay}
        onDiscardDraft={meetingDraft.actions.closeEditor}
        onShowItem={selectItem}
        overlay={overlay}
        scene={scene}
      />
    </View>
  );
}

export function GroupMapScreen({ navigation, route }) {
  const group = useGroup(route.params.groupId);
  // The navigator closes this screen once the user is no longer a member.
  return group ? <GroupMap key={group.id} group={group} navigation={navigation} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  column: { flex: 1, pointerEvents: 'box-none' },
  banners: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.mapMargin,
    pointerEvents: 'box-none',
  },
});
