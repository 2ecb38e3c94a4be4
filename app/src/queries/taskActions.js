import { useMemo } from 'react';
import { MutationObserver, useQueryClient } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { placeAfter } from '../services/sync/confirmed';
import { useConfirmed } from './confirmed';
import { createRecord, showResult } from './records';
import { TASK_WRITES } from './tasks';

const merge = (tasks, changed) => tasks.map((task) => (task.id === changed.id ? { ...task, ...changed } : task));
const holds = (tasks, { id }) => tasks.some((task) => task.id === id);

// Quick taps must arrive in the order that they were made: those on one task, and the adds and moves in one case.
const lastInLine = new Map();

/** Runs `send` after the earlier writes under `key`, with the result of the last one that succeeded. */
function inTurn(key, send) {
  const earlier = lastInLine.get(key) ?? Promise.resolve();
  const write = earlier.then(send);
  const settled = write.catch(() => earlier);
  lastInLine.set(key, settled);
  return write;
}

function taskActions(queryClient, confirmed) {
  const show = confirmed.put.task;

  /** `preview(tasks, caseId)` shows the write in a list until `send` has settled. */
  function withPreview(preview, send) {
    const write = new MutationObserver(queryClient, { mutationKey: TASK_WRITES, mutationFn: send });
    return write.mutate({ preview }).finally(() => write.reset());
  }

  const create = (caseId, id, values) => showResult(createRecord(`/cases/${caseId}/tasks`, `/tasks/${id}`, { id, values }), show);
  const update = ({ id, version }, changes) => showResult(http.patch(`/tasks/${id}`, { ...changes, version }), show);

  return {
    create,
    update,

    add(caseId, { id, title }) {
      const unsent = { id, caseId, title, status: 'todo', unsent: true };
      const preview = (tasks, listCaseId) => (listCaseId === caseId && !holds(tasks, unsent) ? [...tasks, unsent] : tasks);
      return withPreview(preview, () => inTurn(caseId, () => create(caseId, id, { title })));
    },

    setStatus({ id, version }, status) {
      const send = (mine) => update({ id, version: Math.max(version, mine?.version ?? 0) }, { status });
      const preview = (tasks) => merge(tasks, { id, status });
      return withPreview(preview, () => inTurn(id, send));
    },

    move({ id, caseId }, afterTaskId) {
      const reorder = (tasks) => placeAfter(tasks, id, afterTaskId);
      const send = () => http.post(`/tasks/${id}/move`, { afterTaskId }).then(() => confirmed.put.taskOrder({ id, caseId, afterTaskId }));
      return withPreview(reorder, () => inTurn(caseId, send));
    },

    async remove({ id, caseId }) {
      await http.delete(`/tasks/${id}`);
      confirmed.remove.task({ id, caseId });
    },

    async changeMany(tasks, changes) {
      const result = await http.post('/tasks/bulk', { tasks: tasks.map(({ id, version }) => ({ id, version })), changes });
      await confirmed.refresh.cases(tasks.map((task) => task.caseId));
      return result;
    },
  };
}

export function useTaskActions() {
  const queryClient = useQueryClient();
  const confirmed = useConfirmed();
  return useMemo(() => taskActions(queryClient, confirmed), [queryClient, confirmed]);
}
