import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';

/** Returns a view's rectangle in its parent (null before the first layout), and its `onLayout`. */
export function useLayoutRect() {
  const [rect, setRect] = useState(null);

  function handleLayout(event) {
    const { x, y, width, height } = event.nativeEvent.layout;
    const nextRect = { left: x, top: y, right: x + width, bottom: y + height };
    // A screen that the navigator has hidden reports no size.
    if (width > 0 && !isDeepEqual(rect, nextRect)) setRect(nextRect);
  }

  return [rect, handleLayout];
}
