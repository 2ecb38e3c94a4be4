import { createContext, useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';

const MARGIN = 16;

/** `{ follow(input), release(input) }` of the nearest Scroller, for the input that has the focus. Null where the system does this. */
export const FocusKeeper = createContext(null);

/** A ScrollView that keeps the focused input in view when the keyboard opens or the text grows. iOS does that only for single lines. */
function FollowingScroller({ ref, onLayout, onScroll, ...props }) {
  const scroller = useRef(null);
  const view = useRef({ offset: 0, height: 0, input: null });
  useImperativeHandle(ref, () => scroller.current);

  const keeper = useMemo(() => {
    function reveal() {
      view.current.input?.measureLayout(scroller.current.getInnerViewRef(), (_x, top, _width, inputHeight) => {
        const { offset, height } = view.current;
        // The end of the text matters most, since that is where people type.
        const y = Math.max(Math.min(offset, top - MARGIN), top + inputHeight + MARGIN - height, 0);
        if (height > 0 && y !== offset) scroller.current?.scrollTo({ y });
      });
    }
    return {
      reveal,
      follow(input) {
        view.current.input = input;
        reveal();
      },
      release(input) {
        if (view.current.input === input) view.current.input = null;
      },
    };
  }, []);

  function noteLayout(event) {
    view.current.height = event.nativeEvent.layout.height;
    keeper.reveal();
    onLayout?.(event);
  }
  function noteScroll(event) {
    view.current.offset = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  return (
    <FocusKeeper value={keeper}>
      <ScrollView ref={scroller} scrollEventThrottle={16} {...props} onLayout={noteLayout} onScroll={noteScroll} />
    </FocusKeeper>
  );
}

export default Platform.OS === 'ios' ? FollowingScroller : ScrollView;
