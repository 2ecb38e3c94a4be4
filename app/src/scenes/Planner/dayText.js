import dayjs from 'dayjs';
import { formatDate } from '../../utils/format';

export const weekdayOf = (date) => dayjs(date).format('ddd');

export const dayOfMonth = (date) => String(Number(date.slice(8)));

/** "Thu 7 Jan" */
export const formatDay = (date) => `${weekdayOf(date)} ${formatDate(date)}`;
