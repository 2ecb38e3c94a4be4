import { createContext, useCallback, useContext } from 'react';
import { createStore } from '../services/common/createStore';

/** A store that says whether the screen can be seen. A plain value would draw all its readers again whenever a screen opens. */
export const ScreenInFront = createContext(createStore(true));

/** A store's `subscribe` that leaves a covered screen alone, and brings it up to date when it comes back. */
export function useWhileInFront(subscribe) {
  const inFront = useContext(ScreenInFront);
  return useCallback(
    (onChange) => {
      const stops = [subscribe, inFront.subscribe].map((listen) => listen(() => inFront.get() && onChange()));
      return () => stops.forEach((stop) => stop());
    },
    [subscribe, inFront]
  );
}
