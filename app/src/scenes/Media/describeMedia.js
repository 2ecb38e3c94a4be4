import { mdiFileDocumentOutline, mdiFilePdfBox, mdiFilePresentationBox, mdiFileTableOutline, mdiImageOutline, mdiPlayCircleOutline } from '@mdi/js';
import dayjs from 'dayjs';
import { formatFullDate, formatNumber } from '../../utils/format';

const LOOKS = [
  [/^image\//, { icon: mdiImageOutline, tone: 'primary' }],
  [/^video\//, { icon: mdiPlayCircleOutline, tone: 'text' }],
  [/pdf/, { icon: mdiFilePdfBox, tone: 'danger' }],
  [/spreadsheet|excel|csv|separated/, { icon: mdiFileTableOutline, tone: 'primary' }],
  [/presentation|powerpoint/, { icon: mdiFilePresentationBox, tone: 'warning' }],
  [/./, { icon: mdiFileDocumentOutline, tone: 'info' }],
];

/** The icon, and its tone, that stands for a type of file. */
export const lookOf = (mimeType) => LOOKS.find(([pattern]) => pattern.test(mimeType))[1];

export const nameOf = ({ caption, fileName }) => caption || fileName;

export function formatSize(bytes) {
  if (bytes < 1024) return `${formatNumber(bytes)} B`;
  if (bytes < 1024 * 1000) return `${Math.round(bytes / 1024)} KB`;
  return `${(bytes / 1024 / 1024).toFixed(1)} MB`;
}

export const formatMoment = (time) => `${formatFullDate(time)}, ${dayjs(time).format('HH:mm')}`;

export function formatDay(time) {
  const today = dayjs();
  if (today.isSame(time, 'day')) return 'Today';
  return today.subtract(1, 'day').isSame(time, 'day') ? 'Yesterday' : formatFullDate(time);
}

/** A queued file's state, as the props of a Badge. `percent` is null while it is not on its way. */
export function statusOf({ failure }, percent) {
  if (failure) return { label: 'Failed', tone: 'danger' };
  return percent === null ? { label: 'Queued', tone: 'warning' } : { label: `Sending ${percent}%`, tone: 'info' };
}
