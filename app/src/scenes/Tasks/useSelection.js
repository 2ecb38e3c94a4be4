import { useCallback, useMemo, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { NO_DUE_DATE } from '@teamcase/domain/cases';
import { can } from '@teamcase/domain/permissions';
import { isOpenTask } from '@teamcase/domain/tasks';
import { useToast } from '../../components/Toast';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { pick } from '../../services/outbox/edits';
import { changeTasks } from '../../services/outbox/kinds/tasks';
import { formatCount } from '../../utils/format';

const byId = (tasks) => new Map(tasks.map((task) => [task.id, task]));
const sortKey = ({ dueDate, createdAt, id }) => `${dueDate ?? NO_DUE_DATE} ${createdAt} ${id}`;

function withChanged(listed, changed, ids) {
  if (!listed || changed.size === 0) return listed;
  const newest = new Map([...changed].filter(([id]) => ids.has(id)));
  for (const task of listed) if (!(newest.get(task.id)?.version > task.version)) newest.set(task.id, task);
  return [...newest.values()].filter(isOpenTask).sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

/**
 * Selects among `listed` open tasks, and changes those together. Show `tasks`: it keeps what a change took out of the list, for as
 * long as that is selected. `refusal` is for BulkResult.
 */
export function useSelection(listed) {
  const outbox = useOutbox();
  const toast = useToast();
  const member = useMember();
  const [ids, setIds] = useState(new Set());
  const [changed, setChanged] = useState(new Map());
  const [working, setWorking] = useState(false);
  const [refusal, setRefusal] = useState(null);

  const tasks = useMemo(() => withChanged(listed, changed, ids), [listed, changed, ids]);
  const mayEdit = useCallback((task) => can(member, 'editTask', task.case, task), [member]);
  const editable = tasks?.filter(mayEdit) ?? [];
  const selected = editable.filter(({ id }) => ids.has(id));
  const toggle = useCallback(({ id }) => setIds((some) => new Set(some.has(id) ? [...some].filter((other) => other !== id) : [...some, id])), []);

  /** Resolves the tasks that were changed. */
  async function send(some, values, verb) {
    const known = byId(some);
    setWorking(true);
    try {
      const named = some.map(({ id, caseId, version, changes }) => ({ id, caseId, version, changes }));
      const { updated, refused } = await outbox.run(changeTasks, { id: uuid(), tasks: named, values });
      const after = updated.map((task) => ({ ...task, case: known.get(task.id).case }));
      // A refused task's copy here is out of date, so the list's own takes its place.
      setChanged((earlier) => new Map([...[...earlier].filter(([id]) => !known.has(id)), ...byId(after)]));
      if (refused.length > 0) setRefusal({ changedCount: after.length, refused: refused.map((one) => ({ ...one, title: known.get(one.id).title })) });
      return after;
    } catch ({ code, message }) {
      toast(code === 'unknown' ? message : `The tasks were not ${verb}. ${message}`);
      return [];
    } finally {
      setWorking(false);
    }
  }

  async function change(values, verb) {
    const before = byId(selected);
    const after = await send(selected, values, verb);
    if (after.length === 0) return;
    async function undo() {
      const reversed = after.map((task) => ({ ...task, changes: pick(before.get(task.id), Object.keys(values)) }));
      const back = await send(reversed, {}, 'changed back');
      if (back.length > 0) toast(`${formatCount(back.length, 'task')} changed back`);
    }
    toast(`${formatCount(after.length, 'task')} ${verb}`, after.some(mayEdit) ? { label: 'Undo', onPress: undo } : undefined);
  }

  function clear() {
    setIds(new Set());
    setChanged(new Map());
  }

  return {
    tasks,
    editable,
    selected,
    ids,
    hasChanged: changed.size > 0,
    working,
    refusal: refusal && { ...refusal, onClose: () => setRefusal(null) },
    mayEdit,
    toggle,
    select: (some) => setIds(new Set(some.map(({ id }) => id))),
    change,
    clear,
  };
}
