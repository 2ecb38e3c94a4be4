import { useBottomInset } from '../utils/useBottomInset';
import { Column } from './Layout';
import Scroller from './Scroller';

/** A screen's scrolling content, at a readable width. */
export default function ScrollBody({ gap = 20, children, ...props }) {
  const paddingBottom = useBottomInset() + 32;
  return (
    <Scroller keyboardShouldPersistTaps="handled" {...props} style={{ flex: 1 }}>
      <Column style={{ gap, paddingTop: 20, paddingBottom }}>{children}</Column>
    </Scroller>
  );
}
