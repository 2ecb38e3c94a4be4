import { describeRhythm } from '@teamcase/domain/recurrence';
import { formatCount, formatDate } from '../../utils/format';

/** "Every month until 31 Dec" */
export const rhythmText = (schedule) => describeRhythm(schedule) + (schedule.untilDate ? ` until ${formatDate(schedule.untilDate)}` : '');

export const leadText = ({ leadDays }) => `Each case is created ${leadDays === 0 ? 'on its day' : `${formatCount(leadDays, 'day')} ahead`}.`;

export function dueText({ dueInDays }) {
  if (dueInDays === null) return 'No date';
  return dueInDays === 0 ? 'On the day' : `${formatCount(dueInDays, 'day')} later`;
}
