import { createRef, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { Animated, PanResponder } from 'react-native';
import { hasPointer } from '../../platform/deskInput';
import { createStore } from '../../services/common/createStore';

const SLOP = 5;
const EDGE = 44;
const SCROLL = { everyMs: 30, by: 16 };

const holds = (box, { x, y }) => !!box && x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;
const pointOf = ({ nativeEvent }) => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

function createDragging(latest) {
  const views = { board: createRef(), rows: createRef(), list: createRef() };
  const targets = new Set();
  const boxes = new WeakMap();
  const lifted = createStore(null);
  const aim = createStore(null);
  const position = new Animated.ValueXY();
  let held = null;
  let point = null;
  let over = null;
  let scrolling = null;

  const onBoard = ({ x, y }) => ({ x: x - (boxes.get(views.board)?.x ?? 0), y: y - (boxes.get(views.board)?.y ?? 0) });

  // A row that has scrolled out of sight is still laid out, under the heading.
  const isUnder = (target) => holds(boxes.get(target.ref), point) && (!target.scrolls || holds(boxes.get(views.rows), point));

  function follow() {
    if (!point) return;
    position.setValue(onBoard(point));
    over = [...targets].find(isUnder);
    const box = over ? boxes.get(over.ref) : null;
    if ((aim.get()?.box ?? null) !== box) aim.set(box && { box, ...onBoard(box) });
  }

  function measure() {
    if (!lifted.get()) return;
    for (const ref of [views.board, views.rows, ...[...targets].map((target) => target.ref)]) {
      ref.current?.measureInWindow((x, y, width, height) => {
        boxes.set(ref, { x, y, width, height });
        follow();
      });
    }
  }

  function scrollAtEdges() {
    const box = boxes.get(views.rows);
    if (!box || point.x > box.x + box.width) return;
    const step = Number(point.y > box.y + box.height - EDGE) - Number(point.y < box.y);
    const list = views.list.current;
    if (step) list?.scrollToOffset({ offset: Math.max(0, list.getAbsoluteLastScrollOffset() + step * SCROLL.by), animated: false });
  }

  function lift() {
    if (!held) return;
    point = held.point;
    lifted.set(held.task);
    measure();
  }

  function stop() {
    clearInterval(scrolling);
    held = point = over = scrolling = null;
    lifted.set(null);
    aim.set(null);
  }

  // A mouse drags at once. A finger has to rest on the card first, or nobody could scroll.
  const startsDrag = (event, { dx, dy }) => !!held && (!!lifted.get() || (event.nativeEvent.type === 'mousemove' && Math.hypot(dx, dy) > SLOP));

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponderCapture: () => void stop(),
    onMoveShouldSetPanResponderCapture: startsDrag,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant(event) {
      scrolling = setInterval(scrollAtEdges, SCROLL.everyMs);
      held.point = pointOf(event);
      lift();
    },
    onPanResponderMove(event) {
      if (!held) return;
      point = pointOf(event);
      follow();
    },
    onPanResponderRelease() {
      const [task, place] = [lifted.get(), over?.place];
      stop();
      if (task && place) latest.current(task, place);
    },
    onPanResponderTerminate: stop,
  });

  return {
    views,
    lifted,
    aim,
    position,
    measure,
    stop,
    // A finger that lifts a card and lets go without moving never starts the gesture.
    boardProps: { ref: views.board, collapsable: false, ...panHandlers, onTouchEnd: () => scrolling || stop() },
    /** For the View around a card that may be moved. Its control gets `onLongPress={lift}`. */
    cardProps: (task) => ({ onStartShouldSetResponderCapture: (event) => void (held = { task, point: pointOf(event) }) }),
    lift,
    register(target) {
      targets.add(target);
      return () => void targets.delete(target);
    },
  };
}

/** Dragging cards onto targets, by mouse or finger. It moves animated values only, so nothing is drawn again until `onDrop(task, place)`. */
export function useDragging(onDrop) {
  const latest = useRef(onDrop);
  latest.current = onDrop;
  const [dragging] = useState(() => createDragging(latest));
  useLayoutEffect(() => dragging.stop, [dragging]);
  return dragging;
}

/** False while a finger holds a card, since it would scroll the list as well. A wheel may go on scrolling. */
export const useMayScroll = ({ lifted }) => useSyncExternalStore(lifted.subscribe, () => hasPointer || !lifted.get());

/** The props of a View where a dropped task takes the values of `place`. `scrolls` says that it lies within `views.rows`. */
export function useDropTarget(dragging, place, scrolls) {
  const [target] = useState(() => ({ ref: createRef(), scrolls }));
  useLayoutEffect(() => void (target.place = place));
  useLayoutEffect(() => dragging.register(target), [dragging, target]);
  return { ref: target.ref, collapsable: false };
}
