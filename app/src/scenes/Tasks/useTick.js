import { useCallback } from 'react';
import { TASK_STATUS_LABELS } from '@teamcase/domain/tasks';
import { useToast } from '../../components/Toast';
import { useOnline } from '../../queries/connection';
import { useTaskActions } from '../../queries/taskActions';

/** `tick(task, done)`: shows at once, offers Undo, and says so if the server refuses. Returns whether it was sent. */
export function useTick() {
  const tasks = useTaskActions();
  const toast = useToast();
  const online = useOnline();

  return useCallback(
    (task, done) => {
      async function setStatus(from, status) {
        try {
          await tasks.setStatus(from, status);
        } catch ({ current, message }) {
          if (!current) toast(`“${task.title}” was not changed. ${message}`, { label: 'Try again', onPress: () => setStatus(from, status) });
          else if (current.status !== status) {
            const reapply = { label: 'Reapply', onPress: () => setStatus(current, status) };
            toast(`“${current.title}” was just changed by someone else. Its status is ${TASK_STATUS_LABELS[current.status]}.`, reapply);
          }
        }
      }

      if (!online) {
        toast('Changing a task needs a connection.');
        return false;
      }
      setStatus(task, done ? 'done' : 'todo');
      toast(`${done ? 'Done' : 'Reopened'}: ${task.title}`, { label: 'Undo', onPress: () => setStatus(task, task.status) });
      return true;
    },
    [tasks, toast, online]
  );
}
