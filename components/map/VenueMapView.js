import { Fragment, useImperativeHandle, useMemo } from 'react';
import { listFloorAreas } from '../../geo/mapPlacement.js';
import { findAreaAtPoint } from '../../geo/polygons.js';
import { clampPointToImage, getViewCenter } from '../../geo/viewport.js';
import { useClearRegion } from '../../hooks/useClearRegion.js';
import { useMapCamera } from '../../hooks/useMapCamera.js';
import { useServices } from '../../hooks/useServices.js';
import { DraftMarker } from '../meeting/DraftMarker.js';
import { AreaOutlines } from './AreaOutlines.js';
import { FloorImage } from './FloorImage.js';
import { MapCanvas } from './MapCanvas.js';
import { MapControls } from './MapControls.js';
import { MarkerLayer } from './MarkerLayer.js';
import { PositionLayer } from './PositionLayer.js';

/**
 * What every layer of the map needs. It keeps its identity while members and the viewport move.
 * @typedef {object} FloorView
 * @property {import('../../stores/mapItems.js').MapScene} scene
 * @property {import('../../api/schema').components['schemas']['Floor']} floor
 * @property {import('../../geo/edgeArrows.js').ClearRegion} region
 * @property {import('../../hooks/useViewport.js').ViewportController} controller
 */

/**
 * An installed map with its markers and controls. It fills the screen; `clearRect` is the part that
 * the top bar and the bottom panel leave free. `ref.current.getCenter()` gives the floor and the
 * image point at the centre of that part.
 */
export function VenueMapView({
  ref,
  scene,
  clearRect,
  focus,
  meetingDraft,
  onPressItems,
  onChooseMap,
  onImageError,
}) {
  const { venueMap } = scene;
  const { isEditing } = meetingDraft;
  const { haptics } = useServices().device;
  const { floor, setFloor, limits, controller } = useMapCamera(
    scene,
    focus.cameraTarget,
    clearRect,
  );
  const { region, handleControlLayout } = useClearRegion(clearRect);
  const { snapshotStore } = controller;

  // The draft's marker replaces the saved meeting point's.
  const floorView = useMemo(
    () => ({
      scene: isEditing ? { ...scene, meetingLocation: null } : scene,
      floor,
      region,
      controller,
    }),
    [scene, isEditing, floor, region, controller],
  );

  useImperativeHandle(ref, () => ({
    getCenter: () => ({ floor, point: getViewCenter(snapshotStore.getState(), clearRect, floor) }),
  }));

  function handleTap(point) {
    if (!isEditing) {
      focus.actions.clearSelection();
      return;
    }
    const area = findAreaAtPoint(listFloorAreas(venueMap, floor), point);
    if (area) meetingDraft.actions.selectArea(area);
  }

  function handleLongPress(point) {
    focus.actions.releaseCamera();
    meetingDraft.actions.dropPin(floor, clampPointToImage(point, floor));
  }

  // Floors of one size lie above each other, so the view stays where it is.
  function handleSelectFloor(nextFloor) {
    const isSameSize = nextFloor.widthPx === floor.widthPx && nextFloor.heightPx === floor.heightPx;
    haptics.playFeedback('selection');
    setFloor(nextFloor);
    focus.actions.setCameraTarget(isSameSize ? null : { type: 'group', floorId: nextFloor.id });
  }

  const imageLayer = (
    <Fragment key={floor.id}>
      <FloorImage
        floor={floor}
        onError={onImageError}
        snapshotStore={snapshotStore}
        venueMap={venueMap}
      />
      <AreaOutlines
        floor={floor}
        isSelectable={isEditing}
        selectedAreaId={meetingDraft.location?.area?.id}
        snapshotStore={snapshotStore}
        venueMap={venueMap}
      />
    </Fragment>
  );

  return (
    <>
      <MapCanvas
        controller={controller}
        imageLayer={imageLayer}
        limits={limits}
        name={venueMap.name}
        onLongPress={handleLongPress}
        onMoveStart={focus.actions.releaseCamera}
        onTap={handleTap}
      >
        <Fragment key={floor.id}>
          <PositionLayer floorView={floorView} selectedItemId={focus.selectedItemId} />
          <MarkerLayer
            floorView={floorView}
            isInteractive={!isEditing}
            onPressItems={onPressItems}
            selectedItemId={focus.selectedItemId}
          />
        </Fragment>
        {meetingDraft.location && (
          <DraftMarker
            floorView={floorView}
            label={meetingDraft.label}
            location={meetingDraft.location}
            onChangeTarget={focus.actions.setCameraTarget}
          />
        )}
      </MapCanvas>
      <MapControls
        cameraTarget={focus.cameraTarget}
        floorView={floorView}
        isEditing={isEditing}
        onChangeTarget={focus.actions.setCameraTarget}
        onChooseMap={onChooseMap}
        onControlLayout={handleControlLayout}
        onSelectFloor={handleSelectFloor}
      />
    </>
  );
}
