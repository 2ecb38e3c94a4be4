import { useCallback, useLayoutEffect, useRef } from 'react';

/** `change(update)` for a list in a form. It keeps its identity, so that typing redraws only the row that it alters. */
export function useListField(form, name) {
  const latest = useRef(form);
  useLayoutEffect(() => {
    latest.current = form;
  });
  return useCallback((update) => latest.current.setValue(name, update(latest.current.values[name])), [name]);
}
