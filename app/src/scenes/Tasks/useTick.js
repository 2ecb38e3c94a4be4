import { useCallback } from 'react';
import { isSecondTap } from '../../utils/isSecondTap';
import { useChangeTask } from './useChangeTask';

/** `tick(task, done)` returns whether the tap counted. */
export function useTick(caseRecord) {
  const change = useChangeTask(caseRecord);
  return useCallback(
    (task, done) => {
      if (isSecondTap(task.id)) return false;
      change(task, { status: done ? 'done' : 'todo' }, done ? 'Done' : 'Reopened');
      return true;
    },
    [change]
  );
}
