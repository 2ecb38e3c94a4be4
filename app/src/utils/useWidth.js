import { useCallback, useState } from 'react';

/** A view's own width (0 until it is laid out): on a desk a screen is narrower than the window. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A hidden screen reports 0, which would lay it out again when it comes back.
  const onLayout = useCallback(({ nativeEvent: { layout } }) => setWidth((previous) => layout.width || previous), []);
  return [width, onLayout];
}
