import { mdiFolderPlusOutline } from '@mdi/js';
import { MEDIA_KIND_LABELS, MEDIA_KINDS } from '@teamcase/domain/media';
import Button from '../../components/Button';
import Chip, { ChipStrip } from '../../components/Chip';
import IconButton from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import { formatNumber } from '../../utils/format';

const GROUPINGS = { day: 'By day', folder: 'By folder' };

/** `view` is `{ by, kind }`. The kinds show once there is more than one to tell apart. */
export default function MediaToolbar({ entries, view, onChange, onNewFolder, onSelect }) {
  const counts = MEDIA_KINDS.map((kind) => [kind, entries.filter((entry) => entry.kind === kind).length]);
  const kinds = counts.filter(([kind, count]) => count > 0 || kind === view.kind);
  const kindChip = (kind, label, count) => (
    <Chip
      key={label}
      role="radio"
      label={label}
      count={formatNumber(count)}
      selected={view.kind === kind}
      onPress={() => onChange({ ...view, kind })}
    />
  );

  return (
    <>
      <Inline spread wrap gap={0} style={{ marginRight: -10 }}>
        <Inline role="radiogroup" aria-label="Group">
          {Object.entries(GROUPINGS).map(([by, label]) => (
            <Chip key={by} role="radio" label={label} selected={view.by === by} onPress={() => onChange({ ...view, by })} />
          ))}
        </Inline>
        <Inline gap={0}>
          {onNewFolder && <IconButton icon={mdiFolderPlusOutline} tone="primary" label="New folder" onPress={onNewFolder} />}
          {onSelect && <Button kind="text" compact heavy label="Select" style={{ paddingLeft: 6, paddingRight: 10 }} onPress={onSelect} />}
        </Inline>
      </Inline>
      {(kinds.length > 1 || view.kind) && (
        <ChipStrip>
          <Inline role="radiogroup" aria-label="Kind">
            {kindChip(undefined, 'All', entries.length)}
            {kinds.map(([kind, count]) => kindChip(kind, MEDIA_KIND_LABELS[kind], count))}
          </Inline>
        </ChipStrip>
      )}
    </>
  );
}
