import { useCallback, useMemo, useState } from 'react';

function getControlRect(anchor, { width, height }, clearRect) {
  const left = anchor === 'bottomLeft' ? clearRect.left : clearRect.right - width;
  const top = anchor === 'topRight' ? clearRect.top : clearRect.bottom - height;
  return { left, top, right: left + width, bottom: top + height };
}

/**
 * Tracks the controls at the edges of `clearRect`, so that edge arrows can avoid them. Call
 * `handleControlLayout(anchor, event)` with "topRight", "bottomRight", "bottom" or "bottomLeft".
 *
 * @returns {{ region: import('../geo/edgeArrows.js').ClearRegion, handleControlLayout: Function }}
 */
export function useClearRegion(clearRect) {
  const [sizesByAnchor, setSizesByAnchor] = useState({});

  const handleControlLayout = useCallback((anchor, event) => {
    const { width, height } = event.nativeEvent.layout;
    setSizesByAnchor((sizes) => ({ ...sizes, [anchor]: { width, height } }));
  }, []);

  const region = useMemo(() => {
    const controlRects = Object.entries(sizesByAnchor).map(([anchor, size]) =>
      getControlRect(anchor, size, clearRect),
    );
    return { clearRect, controlRects };
  }, [clearRect, sizesByAnchor]);

  return { region, handleControlLayout };
}
