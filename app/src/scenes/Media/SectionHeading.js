import { mdiChevronDown, mdiChevronRight, mdiDotsVertical, mdiFolderOutline, mdiPlus } from '@mdi/js';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { formatCount, formatNumber } from '../../utils/format';
import { radii, sizes } from '../../utils/theme';

/** A day or a folder in the grid. Each action shows only when its handler is given. */
export default function SectionHeading({ section, collapsed, onToggle, onAdd, onMenu, onSelectAll, allSelected }) {
  const { title, entries, folder } = section;
  const words = (
    <>
      {folder && <Icon path={mdiFolderOutline} tone="primary" />}
      <Text role={onToggle ? undefined : 'heading'} aria-level={onToggle ? undefined : 2} variant="large" bold numberOfLines={1} style={shrink}>
        {title}
      </Text>
      <Text tone="muted">{entries.length ? formatNumber(entries.length) : 'Empty'}</Text>
      {folder?.internal && <Badge label="Internal" tone="warning" />}
    </>
  );
  const selectLabel = allSelected ? 'Clear' : 'Select all';

  return (
    <Inline gap={0} style={{ minHeight: sizes.touch, paddingTop: 4, marginRight: -10 }}>
      {onToggle && entries.length > 0 ? (
        <Touchable
          label={`${title}, ${formatCount(entries.length, 'item')}${folder?.internal ? ', internal' : ''}`}
          aria-expanded={!collapsed}
          onPress={onToggle}
          style={toggle}>
          {words}
          <Icon path={collapsed ? mdiChevronRight : mdiChevronDown} tone="muted" size={20} />
        </Touchable>
      ) : (
        <Inline grow>{words}</Inline>
      )}
      {onSelectAll && <Button kind="text" compact label={selectLabel} aria-label={`${selectLabel}: ${title}`} onPress={onSelectAll} />}
      {onAdd && <IconButton icon={mdiPlus} tone="primary" label={`Add to ${title}`} onPress={onAdd} />}
      {onMenu && <IconButton icon={mdiDotsVertical} tone="muted" label={`Folder options: ${title}`} onPress={onMenu} />}
    </Inline>
  );
}

const shrink = { flexShrink: 1 };
const toggle = { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 8, borderRadius: radii.input };
