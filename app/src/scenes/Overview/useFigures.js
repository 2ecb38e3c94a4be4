import { useNavigation } from '@react-navigation/native';
import { formatNumber } from '../../utils/format';
import { useOpenCaseList } from '../Cases/useCaseView';
import { formatMedian, formatOnTime } from './wording';

/** The figures of an overview: `valueOf(counts)` words one, and `open(counts)` shows the list behind it, the team's or a person's. */
export function useFigures({ from, to, today }) {
  const navigation = useNavigation();
  const openCases = useOpenCaseList();
  const cases =
    (dated) =>
    ({ memberId }) =>
      openCases({ dated, from, to, archived: true, owner: memberId ?? undefined });
  const assigneeOf = ({ memberId = 'any' }) => memberId ?? 'none';
  const count = (name) => (counts) => formatNumber(counts[name]);

  return [
    { label: 'Cases opened', short: 'Opened', ofCases: true, valueOf: count('opened'), open: cases('created') },
    { label: 'Cases closed', short: 'Closed', ofCases: true, valueOf: count('closed'), open: cases('closed') },
    { label: 'Median days to close', short: 'Days to close', ofCases: true, valueOf: formatMedian, open: cases('closed') },
    {
      label: 'Tasks done on time',
      short: 'On time',
      valueOf: formatOnTime,
      open: (counts) => navigation.navigate('DoneTasks', { from, to, assignee: assigneeOf(counts), only: 'onTime' }),
    },
    {
      label: 'Tasks overdue now',
      short: 'Overdue',
      valueOf: count('overdue'),
      toneOf: ({ overdue }) => (overdue > 0 ? 'danger' : 'text'),
      open: (counts) => navigation.navigate('TeamTasks', { assignee: assigneeOf(counts), only: 'overdue', today }),
    },
  ];
}
