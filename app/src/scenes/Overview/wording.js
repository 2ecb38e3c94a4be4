import dayjs from 'dayjs';
import { formatDate, formatNumber } from '../../utils/format';

const NOTHING = '–';

export const formatRange = ({ from, to }) => (from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`);

export const formatPeriod = (unit, range) => (unit === 'month' ? dayjs(range.from).format('MMMM YYYY') : formatRange(range));

export const formatMedian = ({ medianDaysToClose: days }) => (days === null ? NOTHING : formatNumber(Math.round(days * 10) / 10));

export const formatOnTime = ({ doneOnTime, doneWithDueDate }) =>
  doneWithDueDate === 0 ? NOTHING : `${formatNumber(doneOnTime)} of ${formatNumber(doneWithDueDate)}`;
