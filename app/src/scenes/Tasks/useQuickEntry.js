import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { taskTitle } from '@teamcase/domain/tasks';
import { useDraft } from '../../queries/drafts';
import { useTaskActions } from '../../queries/taskActions';

/**
 * The field empties at once, ready for the next title. Each title stays in the draft, under its own id, until the server has it:
 * `stuck` lists those that did not arrive.
 */
export function useQuickEntry({ id: caseId, refCode }) {
  const tasks = useTaskActions();
  const route = { name: 'CaseDetail', params: { caseId, tab: 'tasks' } };
  const { draft, saveDraft, clearDraft } = useDraft(`quick-task/${caseId}`, { label: `New tasks in ${refCode}`, route });
  const [entry, setEntry] = useState(() => ({ text: draft?.text ?? '', unsent: draft?.unsent.map((task) => ({ ...task, sending: false })) ?? [] }));
  const [error, setError] = useState(null);

  // Not an effect: a reply that comes after the tab has closed must still clear the draft.
  const latest = useRef(entry);
  function change(changes) {
    const next = (latest.current = { ...latest.current, ...changes });
    setEntry(next);
    if (next.text || next.unsent.length > 0) saveDraft(next);
    else clearDraft();
  }

  const without = ({ id }) => latest.current.unsent.filter((task) => task.id !== id);
  const forget = (task) => change({ unsent: without(task) });

  // The title moves from the field to `unsent` in one write, so that the draft is never without it.
  async function send(task, text = latest.current.text) {
    change({ text, unsent: [...without(task), { ...task, sending: true }] });
    try {
      await tasks.add(caseId, task);
      forget(task);
    } catch ({ message }) {
      change({ unsent: [...without(task), { ...task, sending: false, reason: message }] });
    }
  }

  function submit() {
    const { data: title, error: invalid } = taskTitle.safeParse(latest.current.text);
    if (invalid) return setError(invalid.issues[0].message);
    send({ id: uuid(), title }, '');
  }

  function type(text) {
    setError(null);
    change({ text });
  }

  return { text: entry.text, error, type, submit, stuck: entry.unsent.filter((task) => !task.sending), retry: send, forget };
}
