import { useMemo } from 'react';
import { MAX_PLANNED_TASKS, weekFrom } from '@teamcase/domain/planner';
import { mondayOf } from '@teamcase/domain/recurrence';
import { useMembers } from '../../queries/members';
import { useComingWork, usePlannedTasks } from '../../queries/planner';
import { arrangeWeek, together } from './arrangeWeek';

const NONE = [];

/** The week that holds `date`. `otherTasks` are those of a list beside it, which may be moved into the week. */
export function useWeek(date, otherTasks = NONE) {
  const monday = mondayOf(date);
  const query = usePlannedTasks(monday);
  const { data: coming = NONE } = useComingWork(monday);
  const { data: members = NONE } = useMembers();
  const days = useMemo(() => weekFrom(monday), [monday]);
  const tasks = useMemo(() => together(query.data ?? NONE, otherTasks), [query.data, otherTasks]);
  const rows = useMemo(() => arrangeWeek({ days, members, tasks, coming }), [days, members, tasks, coming]);
  return { query, days, tasks, rows, isPartial: query.data?.length >= MAX_PLANNED_TASKS };
}
