import { useMemo, useState } from 'react';
import { mdiPlus } from '@mdi/js';
import { itemsOf } from '@teamcase/domain/checklists';
import { sectionSchema, TEMPLATE_LIMITS, templateItemSchema } from '@teamcase/domain/templates';
import Button from '../../components/Button';
import Section from '../../components/Section';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { formatCount } from '../../utils/format';
import EntrySheet from './EntrySheet';
import ItemFields from './ItemFields';
import { moved, movedItem, replaced, retyped, spread, withItems, without } from './listEdits';
import SectionBlock from './SectionBlock';
import { useListField } from './useListField';

// A longer checklist opens with its sections folded.
const SHORT = 40;
const titleSchema = sectionSchema.pick({ title: true });

/** What a section's rows can ask for. */
const sectionActions = (change, edit) => ({
  edit,
  change,
  moveSection: (index, step) => change((sections) => moved(sections, index, step)),
  moveItem: (section, index, step) => change((sections) => movedItem(sections, section, index, step)),
  addItem(section, items) {
    // Questions tend to come in runs of one kind.
    const { type = 'check', required = false } = items.at(-1) ?? {};
    change((sections) => withItems(sections, section, () => [...items, { label: '', type, required }]));
    edit({ section, item: items.length, isNew: true });
  },
});

export default function ChecklistEditor({ form }) {
  const { sections } = form.values;
  const itemCount = itemsOf(form.values).length;
  const [reordering, setReordering] = useState(false);
  // `{ section, item?, isNew? }`, by position.
  const [editing, setEditing] = useState(null);
  const change = useListField(form, 'sections');
  const actions = useMemo(() => sectionActions(change, setEditing), [change]);
  const full = itemCount >= TEMPLATE_LIMITS.items;
  const noMoreSections = sections.length >= TEMPLATE_LIMITS.sections;

  function addSection() {
    actions.change(() => [...sections, { title: '', items: [] }]);
    setEditing({ section: sections.length, isNew: true });
  }

  const reorder = { label: reordering ? 'Done reordering' : 'Reorder', onPress: () => setReordering(!reordering) };
  return (
    <Section title="Checklist" action={(reordering || itemCount + sections.length > 2) && reorder}>
      {sections.length === 0 && <Text tone="muted">Questions to answer on the job, grouped in sections.</Text>}
      {sections.map((section, index) => (
        <SectionBlock
          key={index}
          section={section}
          index={index}
          last={index === sections.length - 1}
          errors={form.errors}
          foldedAtFirst={itemCount > SHORT && section.items.length > 0}
          reordering={reordering}
          full={full}
          actions={actions}
        />
      ))}
      <Button
        kind="secondary"
        compact
        icon={mdiPlus}
        label={noMoreSections ? `At most ${TEMPLATE_LIMITS.sections} sections` : 'Add a section'}
        disabled={noMoreSections}
        onPress={addSection}
      />
      {sections[editing?.section] && (
        <EditingSheet
          key={`${editing.section} ${editing.item}`}
          section={sections[editing.section]}
          editing={editing}
          full={full}
          actions={actions}
        />
      )}
    </Section>
  );
}

function EditingSheet({ section, editing: { section: at, item: index, isNew }, full, actions }) {
  const close = () => actions.edit(null);
  const closing = (update) => () => {
    actions.change(update);
    close();
  };
  if (index === undefined) {
    return (
      <EntrySheet
        title="Section"
        schema={titleSchema}
        entry={section}
        isNew={isNew}
        blank={!section.title.trim()}
        removeLabel={section.items.length > 0 ? `Remove with ${formatCount(section.items.length, 'item')}` : 'Remove'}
        onChange={(changed) => actions.change((sections) => replaced(sections, at, changed))}
        onRemove={closing((sections) => without(sections, at))}
        onClose={close}>
        {(_field, line) => <TextField label="Section title" {...line('title')} limit={TEMPLATE_LIMITS.name} autoFocus={isNew} />}
      </EntrySheet>
    );
  }
  const item = section.items[index];
  if (!item) return null;
  return (
    <EntrySheet
      title="Checklist item"
      schema={templateItemSchema}
      entry={item}
      isNew={isNew}
      blank={!item.label.trim()}
      splits={{ name: 'label', into: (lines) => closing((sections) => withItems(sections, at, (items) => spread(items, index, 'label', lines)))() }}
      onChange={(changed) =>
        actions.change((sections) =>
          withItems(sections, at, (items) => replaced(items, index, changed.type === item.type ? changed : retyped(item, changed.type)))
        )
      }
      onRemove={closing((sections) => withItems(sections, at, (items) => without(items, index)))}
      onAnother={!full && (() => actions.addItem(at, section.items))}
      onClose={close}>
      {(field, line) => <ItemFields field={field} line={line} isNew={isNew} />}
    </EntrySheet>
  );
}
