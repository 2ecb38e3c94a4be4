import { useBottomInset } from '../utils/useBottomInset';
import { Column } from './Layout';
import { Revealer, useRevealer } from './Reveal';
import Scroller from './Scroller';

/** A screen's scrolling content, at a readable width. */
export default function ScrollBody({ gap = 20, children, ...props }) {
  const paddingBottom = useBottomInset() + 32;
  const { reveal, scrollProps } = useRevealer();
  return (
    <Scroller keyboardShouldPersistTaps="handled" {...scrollProps} {...props} style={{ flex: 1 }}>
      <Column style={{ gap, paddingTop: 20, paddingBottom }}>
        <Revealer value={reveal}>{children}</Revealer>
      </Column>
    </Scroller>
  );
}
