import { memo } from 'react';
import isDeepEqual from 'fast-deep-equal';
import useLatestCallback from 'use-latest-callback';

const looksTheSame = (before, after) =>
  Object.keys({ ...before, ...after }).every((name) => (name === 'style' ? isDeepEqual : Object.is)(before[name], after[name]));

/** Like `memo`, for a control whose `handler` and `style` are written in place: it is drawn again only when it looks different. */
export function memoControl(Control, handler = 'onPress') {
  const Drawn = memo(Control, looksTheSame);
  return function MemoControl(props) {
    const handle = useLatestCallback(props[handler]);
    return <Drawn {...props} {...(props[handler] && { [handler]: handle })} />;
  };
}
