import { mdiFileDocumentOutline, mdiFilePdfBox, mdiFilePresentationBox, mdiFileTableOutline, mdiImageOutline, mdiPlayCircleOutline } from '@mdi/js';
import dayjs from 'dayjs';
import { formatFullDate } from '../../utils/format';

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

export const formatMoment = (time) => `${formatFullDate(time)}, ${dayjs(time).format('HH:mm')}`;

export function formatDay(time) {
  const today = dayjs();
  if (today.isSame(time, 'day')) return 'Today';
  return today.subtract(1, 'day').isSame(time, 'day') ? 'Yesterday' : formatFullDate(time);
}

/** A queued file's state, as the props of a Badge. `percent` is as `useUploadPercent` gives it. */
export function statusOf({ failure }, percent) {
  if (failure) return { label: 'Failed', tone: 'danger' };
  if (percent === 'stalled') return { label: 'Waiting', tone: 'warning' };
  return percent === null ? { label: 'Queued', tone: 'warning' } : { label: `Sending ${percent}%`, tone: 'info' };
}
