import { createContext, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

// Leaves what comes before it in view, such as the field in which to answer.
const MARGIN = 136;
// What lies above it may still be loading, and push it down.
const SETTLING_MS = 1500;

export const Revealer = createContext(null);

/** For a ScrollView: its `scrollProps`, and the `reveal` to provide to its content as `Revealer`. */
export function useRevealer() {
  const scroller = useRef(null);
  const wanted = useRef({ until: 0 });
  function scroll() {
    const { view, until } = wanted.current;
    if (Date.now() > until || !scroller.current) return;
    view.current?.measureLayout(scroller.current.getInnerViewRef(), (_x, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - MARGIN), animated: false })
    );
  }
  const reveal = useRef((view) => {
    wanted.current = { view, until: Date.now() + SETTLING_MS };
    scroll();
  });
  return { reveal, scrollProps: { ref: scroller, onContentSizeChange: scroll } };
}

/** Has the ScrollBody around it scroll here. */
export default function Reveal({ children }) {
  const reveal = useContext(Revealer);
  const view = useRef(null);
  useEffect(() => reveal?.current(view), [reveal]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
