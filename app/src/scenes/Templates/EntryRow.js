import { memo } from 'react';
import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import IconButton from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import Row from '../../components/Row';

/** A task or an item of a template. It opens its sheet, or with `onMove` shows arrows. Both callbacks get its `index` first. */
function EntryRow({ index, title, subtitle, icon, error, first, last, onOpen, onMove }) {
  const look = { title: title || 'Untitled', subtitle: error ?? subtitle, tone: error ? 'danger' : 'text', style: { paddingVertical: 8 } };
  if (!onMove) return <Row {...look} icon={icon} onPress={() => onOpen(index)} />;
  return <Row {...look} right={<MoveButtons name={title} first={first} last={last} onMove={(step) => onMove(index, step)} />} />;
}

export function MoveButtons({ name, first, last, onMove }) {
  return (
    <Inline gap={0} style={{ marginRight: -8 }}>
      <IconButton icon={mdiArrowUp} tone="primary" label={`Move ${name} up`} disabled={first} onPress={() => onMove(-1)} />
      <IconButton icon={mdiArrowDown} tone="primary" label={`Move ${name} down`} disabled={last} onPress={() => onMove(1)} />
    </Inline>
  );
}

export default memo(EntryRow);
