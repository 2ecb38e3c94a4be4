import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Animated, PanResponder, Platform } from 'react-native';
import { watchWheel } from '../../platform/deskInput';

const MOST_ZOOM = 6;
const TAP_ZOOM = 2.5;
const DOUBLE_TAP_MS = 300;
const TAP_SLOP = 10;
const FLICK_SPEED = 0.4;
const FITTED = { scale: 1, x: 0, y: 0 };
const MOTION = { duration: 180, useNativeDriver: Platform.OS !== 'web' };

const within = (value, limit) => Math.max(-limit, Math.min(limit, value));

/** The middle of the fingers, and how far apart they are. */
function readFingers({ nativeEvent: { touches } }) {
  const [first, second = first] = touches;
  const spread = Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
  return { count: touches.length, pageX: (first.pageX + second.pageX) / 2, pageY: (first.pageY + second.pageY) / 2, spread };
}

/** `latest.current` is `{ stage, picture, index, count, onStep }`. Gestures change animated values only, so they never redraw. */
function createGestures(latest, onZoomed) {
  const view = { current: null };
  const animated = { slide: new Animated.Value(0), scale: new Animated.Value(1), x: new Animated.Value(0), y: new Animated.Value(0) };
  let zoom = FITTED;
  let origin = { x: 0, y: 0 };
  let fingers = null;
  let swiped = 0;
  let pinched = false;
  let lastTapAt = 0;

  const locate = () => view.current?.measureInWindow((x, y) => (origin = { x, y }));
  const move = (name, toValue, gently) =>
    gently ? Animated.timing(animated[name], { toValue, ...MOTION }).start() : animated[name].setValue(toValue);
  const slideHome = (gently) => move('slide', -latest.current.index * latest.current.stage.width + swiped, gently);

  // The picture's edges never come further in than the stage's.
  function setZoom({ scale, x, y }, gently) {
    const { stage, picture = stage } = latest.current;
    const fit = Math.min(stage.width / picture.width, stage.height / picture.height) || 0;
    const slack = (side) => Math.max(0, (picture[side] * fit * scale - stage[side]) / 2);
    zoom = { scale, x: within(x, slack('width')), y: within(y, slack('height')) };
    Object.entries(zoom).forEach(([name, value]) => move(name, value, gently));
    onZoomed(scale > 1);
  }

  /** The point under `focus`, or the middle, stays where it is. */
  function zoomBy(factor, focus, gently) {
    const { stage, picture } = latest.current;
    if (!picture) return;
    const scale = Math.max(1, Math.min(MOST_ZOOM, zoom.scale * factor));
    const [x, y] = focus ? [focus.pageX - origin.x - stage.width / 2, focus.pageY - origin.y - stage.height / 2] : [0, 0];
    const ratio = scale / zoom.scale;
    setZoom({ scale, x: x - (x - zoom.x) * ratio, y: y - (y - zoom.y) * ratio }, gently);
  }

  const toggleZoom = (focus) => zoomBy(zoom.scale > 1 ? 0 : TAP_ZOOM, focus, true);

  function follow(event) {
    const before = fingers;
    fingers = readFingers(event);
    if (fingers.count !== before.count) return;
    if (fingers.count > 1 && before.spread > 0) {
      pinched = true;
      zoomBy(fingers.spread / before.spread, fingers);
    }
    const [dx, dy] = [fingers.pageX - before.pageX, fingers.pageY - before.pageY];
    if (zoom.scale > 1) return setZoom({ ...zoom, x: zoom.x + dx, y: zoom.y + dy });
    if (pinched) return;
    swiped += dx;
    slideHome();
  }

  function release(_event, { dx, dy, vx }) {
    const { stage, index, count, onStep } = latest.current;
    const step = swiped < 0 ? 1 : -1;
    const farEnough = Math.abs(swiped) > stage.width / 4 || (Math.abs(swiped) > TAP_SLOP && -step * vx > FLICK_SPEED);
    swiped = 0;
    if (farEnough && !pinched && index + step >= 0 && index + step < count) return onStep(step);
    slideHome(true);
    if (pinched || Math.hypot(dx, dy) > TAP_SLOP) return;
    const isSecondTap = Date.now() - lastTapAt < DOUBLE_TAP_MS;
    lastTapAt = isSecondTap ? 0 : Date.now();
    if (isSecondTap) toggleZoom(fingers);
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant(event) {
      locate();
      fingers = readFingers(event);
      pinched = false;
    },
    onPanResponderMove: follow,
    onPanResponderRelease: release,
    onPanResponderTerminate: release,
  });

  return { view, animated, panHandlers, locate, slideHome, zoomBy, toggleZoom, resetZoom: () => setZoom(FITTED) };
}

/**
 * Swiping between pages that lie side by side, and zooming the current one by pinch, double tap or wheel.
 * `stage` and `picture` are sizes; without a `picture` there is nothing to zoom.
 */
export function useZoomAndSwipe(state) {
  const { id, index, stage } = state;
  const latest = useRef(state);
  const shown = useRef(state);
  const [zoomed, setZoomed] = useState(false);
  const [gestures] = useState(() => createGestures(latest, setZoomed));
  latest.current = state;

  useLayoutEffect(() => {
    // Only a step to a neighbour slides. When the list changes around the current page, it stays put.
    gestures.slideHome(id !== shown.current.id && Math.abs(index - shown.current.index) === 1);
    shown.current = latest.current;
    gestures.locate();
  }, [gestures, id, index, stage]);

  useLayoutEffect(() => gestures.resetZoom(), [gestures, id, stage]);
  useEffect(() => watchWheel(gestures.view.current, gestures.zoomBy), [gestures]);

  return { ...gestures, zoomed };
}
