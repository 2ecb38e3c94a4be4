import { useState } from 'react';

/**
 * For a press that changes the whole screen, which takes a slow device several frames. Returns `[pressed, press]`: the control shows
 * that it was pressed, and `onPress` runs once that has been painted.
 */
export function useHeavyPress(onPress) {
  const [pressed, setPressed] = useState(false);
  function finish() {
    setPressed(false);
    onPress();
  }
  function press() {
    if (pressed) return;
    setPressed(true);
    requestAnimationFrame(() => setTimeout(finish));
  }
  return [pressed, press];
}
