import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { chooseInitialFloor } from '../geo/floorPlacement.js';
import { framePoints } from '../geo/framing.js';
import { getViewportLimits } from '../geo/viewport.js';
import { resolveCameraTarget } from '../stores/cameraTargets.js';
import { listMemberPositions } from '../stores/mapItems.js';
import { useMemberPositions } from './useMemberPositions.js';
import { useOwnFloorLevel } from './useOwnFloorLevel.js';
import { useViewport } from './useViewport.js';

/**
 * Chooses the floor and moves the viewport so that `target` is in view. It frames `target` again
 * when the clear area changes or a member's first position arrives; a null target leaves both to
 * the user.
 *
 * @param {import('../stores/mapItems.js').MapScene} scene With an installed map.
 * @param {import('../stores/cameraTargets.js').CameraTarget | null} target
 * @param {import('../geo/rects.js').Rect} clearRect
 */
export function useMapCamera(scene, target, clearRect) {
  const ownLevel = useOwnFloorLevel(scene.mapId);
  const positionCount = useMemberPositions(
    scene,
    (getPosition) => listMemberPositions(scene, getPosition).length,
  );

  function getTargetView(cameraTarget, currentFloor, currentScale) {
    const { getPosition } = scene.positionFeed.store.getState();
    const positions = listMemberPositions(scene, getPosition);
    const defaultFloor =
      cameraTarget.type === 'group' || !currentFloor
        ? chooseInitialFloor(scene.venueMap, positions, ownLevel)
        : currentFloor;
    const { floor, points } = resolveCameraTarget(cameraTarget, scene, defaultFloor, getPosition);
    const preferredScale = cameraTarget.type === 'group' ? 0 : currentScale;
    const viewport = framePoints(points, getViewportLimits(floor, clearRect), preferredScale);
    return { floor, viewport };
  }

  const [initialView] = useState(() => getTargetView(target ?? { type: 'group' }, null, 0));
  const [floor, setFloor] = useState(initialView.floor);
  const controller = useViewport(initialView.viewport, scene.positionFeed);

  const showTarget = useEffectEvent(() => {
    const view = getTargetView(target, floor, controller.snapshotStore.getState().scale);
    setFloor(view.floor);
    controller.animateViewport(view.viewport);
  });
  useEffect(() => {
    if (target) showTarget();
  }, [target, clearRect, positionCount]);

  const limits = useMemo(() => getViewportLimits(floor, clearRect), [floor, clearRect]);
  return { floor, setFloor, limits, controller };
}
