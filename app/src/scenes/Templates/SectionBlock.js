import { memo, useCallback, useState } from 'react';
import { mdiChevronDown, mdiChevronRight, mdiPencilOutline, mdiPlus } from '@mdi/js';
import { TEMPLATE_LIMITS } from '@teamcase/domain/templates';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { formatCount } from '../../utils/format';
import { radii } from '../../utils/theme';
import EntryRow, { MoveButtons } from './EntryRow';
import { TYPE_ICONS } from './ItemFields';
import { errorUnder } from './listEdits';
import { describeItem } from './templateText';

/** A section of a template's checklist. `actions` come from ChecklistEditor, and take the section's `index` first. */
function SectionBlock({ section: { title, items }, index, last, errors, foldedAtFirst, reordering, full, actions }) {
  const [folded, setFolded] = useState(foldedAtFirst);
  const openItem = useCallback((item) => actions.edit({ section: index, item }), [actions, index]);
  const moveItem = useCallback((item, step) => actions.moveItem(index, item, step), [actions, index]);
  const path = `sections.${index}`;
  const error = errorUnder(errors, path);
  const open = !folded || !!error;
  return (
    <Stack role="group" aria-label={title} gap={8}>
      <Inline gap={0}>
        <Touchable aria-expanded={open} style={heading} onPress={() => setFolded(!folded)}>
          <Icon path={open ? mdiChevronDown : mdiChevronRight} tone="muted" />
          <Text variant="large" bold tone={error ? 'danger' : 'text'} style={{ flexShrink: 1 }}>
            {title || 'Untitled'}
          </Text>
          <Text tone="muted">{formatCount(items.length, 'item')}</Text>
        </Touchable>
        {reordering ? (
          <MoveButtons name={title} first={index === 0} last={last} onMove={(step) => actions.moveSection(index, step)} />
        ) : (
          <IconButton
            icon={mdiPencilOutline}
            size={20}
            tone="muted"
            label={`Edit the section ${title}`}
            onPress={() => actions.edit({ section: index })}
          />
        )}
      </Inline>
      {open &&
        items.map((item, at) => (
          <EntryRow
            key={at}
            index={at}
            icon={TYPE_ICONS[item.type]}
            title={item.label}
            subtitle={describeItem(item)}
            error={error && errorUnder(errors, `${path}.items.${at}`)}
            first={index === 0 && at === 0}
            last={last && at === items.length - 1}
            onOpen={openItem}
            onMove={reordering && moveItem}
          />
        ))}
      {open && !reordering && (
        <Button
          kind="text"
          compact
          icon={mdiPlus}
          label={full ? `At most ${TEMPLATE_LIMITS.items} items` : 'Add an item'}
          disabled={full}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => actions.addItem(index, items)}
        />
      )}
    </Stack>
  );
}

const heading = { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 8, borderRadius: radii.input };

export default memo(SectionBlock);
