import { mdiArrowCollapseDown, mdiArrowCollapseUp, mdiArrowDown, mdiArrowUp } from '@mdi/js';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import Text from '../../components/Text';
import { formatNumber } from '../../utils/format';

/** The arrows stay where they are while the task moves, so a thumb or the Enter key can repeat them. */
export default function ReorderBar({ index, count, onMove, onDone }) {
  const picked = index >= 0;
  const last = count - 1;
  // At either end an arrow does nothing but stays enabled: disabling it would drop the keyboard's focus.
  const arrow = (label, icon, to) => (
    <IconButton label={label} icon={icon} tone="primary" disabled={!picked} onPress={() => to >= 0 && to <= last && to !== index && onMove(to)} />
  );
  return (
    <>
      <Text role="status" aria-live="polite" tone="muted">
        {picked ? `Position ${formatNumber(index + 1)} of ${formatNumber(count)}` : 'Choose a task, then move it with the arrows.'}
      </Text>
      <Inline spread>
        <Inline>
          {arrow('Move to top', mdiArrowCollapseUp, 0)}
          {arrow('Move up', mdiArrowUp, index - 1)}
          {arrow('Move down', mdiArrowDown, index + 1)}
          {arrow('Move to bottom', mdiArrowCollapseDown, last)}
        </Inline>
        <Button compact label="Finish" onPress={onDone} />
      </Inline>
    </>
  );
}
