import { useCallback, useMemo, useState } from 'react';

function getCornerRect(corner, { width, height }, clearRect) {
  const left = corner === 'bottomLeft' ? clearRect.left : clearRect.right - width;
  const top = corner === 'topRight' ? clearRect.top : clearRect.bottom - height;
  return { left, top, right: left + width, bottom: top + height };
}

/**
 * Tracks the controls in the corners of `clearRect`, so that edge arrows can avoid them. Call
 * `handleCornerLayout(corner, event)` with "topRight", "bottomRight" or "bottomLeft".
 *
 * @returns {{ region: import('../geo/edgeArrows.js').ClearRegion, handleCornerLayout: Function }}
 */
export function useClearRegion(clearRect) {
  const [sizesByCorner, setSizesByCorner] = useState({});

  const handleCornerLayout = useCallback((corner, event) => {
    const { width, height } = event.nativeEvent.layout;
    setSizesByCorner((sizes) => ({ ...sizes, [corner]: { width, height } }));
  }, []);

  const region = useMemo(() => {
    const controlRects = Object.entries(sizesByCorner).map(([corner, size]) =>
      getCornerRect(corner, size, clearRect),
    );
    return { clearRect, controlRects };
  }, [clearRect, sizesByCorner]);

  return { region, handleCornerLayout };
}
