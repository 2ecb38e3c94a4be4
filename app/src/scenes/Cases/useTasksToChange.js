import { can } from '@teamcase/domain/permissions';
import { isOpenTask, MAX_TASKS_PER_BULK_CHANGE } from '@teamcase/domain/tasks';
import { useMember } from '../../queries/session';
import { useCaseTasks } from '../../queries/tasks';

/** The open tasks of a case that I can change along with it, as a bulk change names them. `holderId` keeps to one person's. */
export function useTasksToChange(caseRecord, holderId) {
  const member = useMember();
  const { data: tasks = [] } = useCaseTasks(caseRecord.id);
  return tasks
    .filter((task) => !task.isNew && isOpenTask(task) && can(member, 'editTask', caseRecord, task))
    .filter((task) => !holderId || task.assigneeMemberId === holderId)
    .slice(0, MAX_TASKS_PER_BULK_CHANGE)
    .map(({ id, caseId, version }) => ({ id, caseId, version }));
}
