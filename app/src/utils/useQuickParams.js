import { useDeferredValue, useEffect, useState } from 'react';

/**
 * `[params, setParams]` for a choice that lives in the address, such as a tab. Changing a route draws all the navigators again, so the
 * screen shows the choice first and the route follows.
 */
export function useQuickParams(navigation, params) {
  const [chosen, setChosen] = useState(null);
  const shown = useDeferredValue(chosen);
  useEffect(() => {
    if (!shown) return;
    navigation.setParams(shown);
    setChosen((latest) => (latest === shown ? null : latest));
  }, [navigation, shown]);
  return [{ ...params, ...chosen }, setChosen];
}
