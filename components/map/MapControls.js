import Footprints from 'lucide-react-native/icons/footprints';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, View } from 'react-native';
import { useOwnFloorLevel } from '../../hooks/useOwnFloorLevel.js';
import { useServices } from '../../hooks/useServices.js';
import { shadows } from '../../styles/colors.js';
import { spacing } from '../../styles/spacing.js';
import { Button } from '../Button.js';
import { IconButton } from '../IconButton.js';
import { FloorSwitcher } from './FloorSwitcher.js';
import { Attribution, ScaleBar } from './MapLegend.js';
import { NorthIndicator } from './NorthIndicator.js';
import { RecenterButton } from './RecenterButton.js';

/** The controls in the corners of the clear area. While `isEditing`, only floors can be changed. */
export function MapControls({
  floorView,
  cameraTarget,
  isEditing,
  onChangeTarget,
  onSelectFloor,
  onChooseMap,
  onControlLayout,
}) {
  const { scene, floor, region, controller } = floorView;
  const { clearRect } = region;
  const { floors, device } = useServices();
  const ownLevel = useOwnFloorLevel(scene.mapId);
  const hasFloors = scene.venueMap.floors.length > 1;

  function setOwnFloor() {
    device.haptics.playFeedback('selection');
    floors.setOwnFloor(scene.mapId, floor.level);
  }

  return (
    <View style={[styles.area, { top: clearRect.top, height: clearRect.bottom - clearRect.top }]}>
      <View onLayout={(event) => onControlLayout('bottomLeft', event)} style={styles.bottomLeft}>
        {hasFloors && !isEditing && floor.level !== ownLevel && (
          <Button
            icon={Footprints}
            label="I’m on this floor"
            onPress={setOwnFloor}
            size="compact"
            style={styles.ownFloorButton}
            variant="dark"
          />
        )}
        {!isEditing && <ScaleBar floor={floor} snapshotStore={controller.snapshotStore} />}
      </View>
      {!isEditing && scene.venueMap.attribution && (
        <View onLayout={(event) => onControlLayout('bottom', event)} style={styles.bottom}>
          <Attribution text={scene.venueMap.attribution} />
        </View>
      )}
      <View style={styles.rightColumn}>
        <View onLayout={(event) => onControlLayout('topRight', event)} style={styles.topRight}>
          <NorthIndicator
            clearRect={clearRect}
            floor={floor}
            snapshotStore={controller.snapshotStore}
          />
        </View>
        <View
          onLayout={(event) => onControlLayout('bottomRight', event)}
          style={styles.bottomRight}
        >
          {hasFloors && (
            <FloorSwitcher
              onSelectFloor={onSelectFloor}
              ownLevel={ownLevel}
              scene={scene}
              selectedFloor={floor}
            />
          )}
          {!isEditing && (
            <>
              <IconButton
                accessibilityLabel="Choose a map"
                icon={Layers}
                onPress={onChooseMap}
                variant="floating"
              />
              <RecenterButton
                cameraTarget={cameraTarget}
                floor={floor}
                onChangeTarget={onChangeTarget}
                scene={scene}
              />
            </>
          )}
        </View>
      </View>
    </View>
  );
}

// As wide as the longest scale bar, so that zooming does not resize the column.
const LEFT_COLUMN_WIDTH = 112;
const RIGHT_COLUMN_WIDTH = 64;

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  bottomLeft: {
    minWidth: LEFT_COLUMN_WIDTH,
    flexShrink: 1,
    alignSelf: 'flex-end',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingLeft: spacing.mapMargin,
    paddingBottom: spacing.mapMargin,
    pointerEvents: 'box-none',
  },
  bottom: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    paddingLeft: LEFT_COLUMN_WIDTH,
    paddingRight: RIGHT_COLUMN_WIDTH,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  ownFloorButton: { ...shadows.floating, marginBottom: spacing.xs },
  rightColumn: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  topRight: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.mapMargin,
    pointerEvents: 'box-none',
  },
  bottomRight: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.mapMargin,
    paddingBottom: spacing.mapMargin,
    pointerEvents: 'box-none',
  },
});
