import { useDeferredValue } from 'react';

/**
 * Lets a tap be answered first: what is inside appears, and changes, a frame later and without blocking input.
 * Not for a text input whose value comes from outside it, which would lose keystrokes.
 */
export default function Deferred({ children }) {
  return useDeferredValue(children, null);
}
