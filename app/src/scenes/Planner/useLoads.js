import { useMemo } from 'react';
import { useWorkload } from '../../queries/tasks';

const IDLE = { open: 0, overdue: 0, urgent: 0, undated: 0 };

/** How many open tasks each person holds, whatever their dates, and the whole team's `totals`. */
export function useLoads(today) {
  const query = useWorkload(today);
  const counts = useMemo(() => {
    const loads = query.data ?? [];
    const byMember = new Map(loads.map((load) => [load.assigneeMemberId, load]));
    const loadOf = (memberId) => byMember.get(memberId) ?? IDLE;
    const total = (name) => loads.reduce((sum, load) => sum + (load[name] ?? 0), 0);
    return { loadOf, totals: { unassigned: loadOf(null).open, overdue: total('overdue'), urgent: total('urgent'), undated: total('undated') } };
  }, [query.data]);
  return { query, ...counts };
}
