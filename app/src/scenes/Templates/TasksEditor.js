import { TASK_FIELDS } from '@teamcase/domain/tasks';
import { useCallback, useState } from 'react';
import { mdiCheckboxBlankCircleOutline, mdiPlus } from '@mdi/js';
import { TEMPLATE_LIMITS, templateTaskSchema } from '@teamcase/domain/templates';
import Button from '../../components/Button';
import Section from '../../components/Section';
import SwitchField from '../../components/SwitchField';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import EntryRow from './EntryRow';
import EntrySheet from './EntrySheet';
import { errorUnder, moved, replaced, spread, without } from './listEdits';
import { describeTask } from './templateText';
import { useListField } from './useListField';

export default function TasksEditor({ form }) {
  const { tasks } = form.values;
  const [reordering, setReordering] = useState(false);
  const [editing, setEditing] = useState(null);
  const change = useListField(form, 'tasks');
  const open = useCallback((index) => setEditing({ index }), []);
  const move = useCallback((index, step) => change((list) => moved(list, index, step)), [change]);
  const full = tasks.length >= TEMPLATE_LIMITS.tasks;
  const task = tasks[editing?.index];

  function add() {
    change((list) => [...list, { title: '', dueInDays: null, forOwner: true }]);
    setEditing({ index: tasks.length, isNew: true });
  }
  function split(lines) {
    change((list) => spread(list, editing.index, 'title', lines));
    setEditing(null);
  }
  function remove() {
    change((list) => without(list, editing.index));
    setEditing(null);
  }

  return (
    <Section
      title="Tasks"
      action={tasks.length > 1 && { label: reordering ? 'Done reordering' : 'Reorder', onPress: () => setReordering(!reordering) }}>
      {tasks.length === 0 && <Text tone="muted">Tasks that every case of this kind starts with.</Text>}
      {tasks.map((entry, index) => (
        <EntryRow
          key={index}
          index={index}
          icon={mdiCheckboxBlankCircleOutline}
          title={entry.title}
          subtitle={describeTask(entry)}
          error={errorUnder(form.errors, `tasks.${index}`)}
          first={index === 0}
          last={index === tasks.length - 1}
          onOpen={open}
          onMove={reordering && move}
        />
      ))}
      <Button
        kind="secondary"
        compact
        icon={mdiPlus}
        label={full ? `At most ${TEMPLATE_LIMITS.tasks} tasks` : 'Add a task'}
        disabled={full}
        onPress={add}
      />
      {task && (
        <EntrySheet
          key={editing.index}
          title="Task"
          schema={templateTaskSchema}
          entry={task}
          isNew={editing.isNew}
          blank={!task.title.trim()}
          onChange={(changed) => change((list) => replaced(list, editing.index, changed))}
          splits={{ name: 'title', into: split }}
          onRemove={remove}
          onAnother={!full && add}
          onClose={() => setEditing(null)}>
          {(field, line) => (
            <>
              <TextField label="Title" {...line('title')} wraps limit={TASK_FIELDS.title.limit} autoFocus={editing.isNew} />
              <TextField
                label="Due after how many days"
                {...line('dueInDays')}
                value={String(task.dueInDays ?? '')}
                optional
                inputMode="numeric"
                hint="Counted from the day the case is created. 0 is that day."
              />
              <SwitchField label="Assign to the case's owner" {...field('forOwner')} />
              <SwitchField label="Internal" hint="Kept from clients." {...field('internal')} />
            </>
          )}
        </EntrySheet>
      )}
    </Section>
  );
}
