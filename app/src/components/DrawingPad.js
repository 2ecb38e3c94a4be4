import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { extendShape, isWorthKeeping, startShape } from '@teamcase/domain/drawing';
import DrawingLayer from './DrawingLayer';

/**
 * Fills its parent with as large a copy of `drawing` as fits, over `children`. A finger or mouse draws a shape of `type` on it, which
 * `onShape` gets when it is finished. Keep it out of scrolling views, which would take the stroke for themselves.
 */
export default function DrawingPad({ label, drawing, type, ink, onShape, style, children }) {
  const [room, setRoom] = useState(null);
  const [shape, setShape] = useState(null);
  const stroke = useRef(null);
  const scale = room ? Math.min(room.width / drawing.width, room.height / drawing.height) : 0;

  // Android reports a place within whichever view the finger is over, so only the first is taken from the pad.
  function pointOf({ pageX, pageY }, origin) {
    const inside = (distance, most) => Math.max(0, Math.min(most, Math.round(distance / scale)));
    return [inside(pageX - origin.x, drawing.width), inside(pageY - origin.y, drawing.height)];
  }

  function begin({ nativeEvent: touch }) {
    const origin = { x: touch.pageX - touch.locationX, y: touch.pageY - touch.locationY };
    stroke.current = { origin, finger: touch.identifier, shape: startShape(type, ink, pointOf(touch, origin)) };
  }

  // A palm or a second finger does not draw.
  function follow({ nativeEvent }) {
    const { origin, finger, shape: soFar } = stroke.current;
    const touch = [nativeEvent, ...(nativeEvent.changedTouches ?? [])].find(({ identifier }) => identifier === finger);
    if (!touch) return;
    stroke.current.shape = extendShape(soFar, pointOf(touch, origin));
    if (type !== 'text') setShape(stroke.current.shape);
  }

  function finish(event) {
    // A browser would follow a tap with a click, on whatever `onShape` has opened.
    event.preventDefault();
    setShape(null);
    if (isWorthKeeping(stroke.current.shape)) onShape(stroke.current.shape);
  }

  return (
    <View testID="room to draw" style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {scale > 0 && (
        <View
          accessible
          role="img"
          aria-label={label}
          style={[surface, style, { width: drawing.width * scale, height: drawing.height * scale }]}
          onStartShouldSetResponder={always}
          onResponderTerminationRequest={never}
          onResponderGrant={begin}
          onResponderMove={follow}
          onResponderRelease={finish}
          onResponderTerminate={finish}>
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
            {children}
          </View>
          <DrawingLayer drawing={drawing} />
          <DrawingLayer drawing={shape && { ...drawing, shapes: [shape] }} />
        </View>
      )}
    </View>
  );
}

const always = () => true;
const never = () => false;

// The browser must leave touches alone, or it would scroll the page.
const surface = { position: 'absolute', overflow: 'hidden', touchAction: 'none', userSelect: 'none' };

const styles = StyleSheet.create({ room: { flex: 1, alignItems: 'center', justifyContent: 'center' }, untouchable: { pointerEvents: 'none' } });
