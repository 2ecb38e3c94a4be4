// iOS presents a sheet only from the topmost one, and only while none is coming or going. Otherwise it silently shows nothing,
// and React Native does not try again. So sheets wait here for their turn.
import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

// Longer than iOS takes to fade. A sheet that is unmounted never reports that it has gone.
const LONGEST_MOVE_MS = 500;

/** The id of the sheet that holds this part of the tree. */
export const OuterSheet = createContext(null);

let waiting = [];
let presented = [];
let moving = null;

function presentNext() {
  const next = !moving && waiting.find(({ outerId }) => outerId === (presented.at(-1)?.id ?? null));
  if (!next) return;
  waiting = waiting.filter((sheet) => sheet !== next);
  presented = [...presented, next];
  startMove(next.id, 'in');
  next.present();
}

function startMove(id, way) {
  clearTimeout(moving?.timer);
  moving = { id, way, timer: setTimeout(() => endMove(id, way), LONGEST_MOVE_MS) };
}

function endMove(id, way) {
  if (moving?.id !== id || moving.way !== way) return;
  clearTimeout(moving.timer);
  moving = null;
  presentNext();
}

function enter(sheet) {
  waiting = [...waiting, sheet];
  presentNext();
  return () => {
    if (presented.includes(sheet)) startMove(sheet.id, 'out');
    [waiting, presented] = [waiting, presented].map((sheets) => sheets.filter((other) => other !== sheet));
  };
}

/** `shown` says when a sheet that wants to be `visible` may be. Tell `onShown` and `onGone` when it has stopped moving. */
export function useSheetTurn(visible) {
  const id = useId();
  const outerId = useContext(OuterSheet);
  const mustWait = Platform.OS === 'ios';
  const [hasTurn, setHasTurn] = useState(false);
  useLayoutEffect(() => {
    if (!visible || !mustWait) return undefined;
    const leave = enter({ id, outerId, present: () => setHasTurn(true) });
    return () => {
      leave();
      setHasTurn(false);
    };
  }, [visible, mustWait, id, outerId]);
  return { id, shown: visible && (hasTurn || !mustWait), onShown: () => endMove(id, 'in'), onGone: () => endMove(id, 'out') };
}
