import { useMemo, useState } from 'react';
import { locateMeetingPoint } from '../geo/mapPlacement.js';
import { useServices } from './useServices.js';

/**
 * The meeting point that is being edited. `location` is null until the draft has a place on the
 * installed map. Dropping a pin opens the editor if it is closed.
 *
 * @param {import('../stores/mapItems.js').MapScene} scene
 */
export function useMeetingDraft({ group, venueMap }) {
  const { device, meetingPoints } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [place, setPlace] = useState(null);
  const [label, setLabel] = useState('');
  const savedLabel = group.meetingPoint?.label ?? '';

  const location = useMemo(() => {
    const draftLocation = isOpen && place ? locateMeetingPoint(venueMap, place) : null;
    return draftLocation?.point ? draftLocation : null;
  }, [isOpen, place, venueMap]);

  function openEditor() {
    setIsOpen(true);
    setPlace(group.meetingPoint);
    setLabel(savedLabel);
  }

  function changePlace(fields, feedback) {
    if (!isOpen) openEditor();
    setPlace({ mapId: venueMap.id, mapVersion: venueMap.version, ...fields });
    device.haptics.playFeedback(feedback);
  }

  function saveDraft() {
    return meetingPoints.saveMeetingPoint({
      groupId: group.id,
      mapId: venueMap.id,
      mapVersion: venueMap.version,
      floorId: location.floor.id,
      areaId: location.area?.id ?? null,
      ...(location.area ? { x: null, y: null } : location.point),
      label,
    });
  }

  return {
    isEditing: isOpen && venueMap !== null,
    location,
    label,
    hasUnsavedLabel: label.trim() !== '' && label !== savedLabel,
    actions: {
      openEditor,
      closeEditor: () => setIsOpen(false),
      setLabel,
      selectArea: (area) => changePlace({ floorId: area.floorId, areaId: area.id }, 'selection'),
      dropPin: (floor, { x, y }) => changePlace({ floorId: floor.id, x, y }, 'impact'),
      saveDraft,
    },
  };
}
