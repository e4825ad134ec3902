import { useMemo, useState } from 'react';

/**
 * The selected member or meeting point, and what the map should bring into view. `actions` keeps
 * its identity, so passing it down re-renders nothing.
 */
export function useMapFocus() {
  const [selectedItemId, setSelectedItemId] = useState(null);
  const [cameraTarget, setCameraTarget] = useState({ type: 'group' });

  const actions = useMemo(
    () => ({
      setCameraTarget,
      releaseCamera: () => setCameraTarget(null),
      clearSelection: () => setSelectedItemId(null),
      selectItem(itemId) {
        setSelectedItemId(itemId);
        setCameraTarget({ type: 'items', itemIds: [itemId] });
      },
    }),
    [],
  );
  return { selectedItemId, cameraTarget, actions };
}
