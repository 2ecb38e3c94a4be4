import { itemsOf, progressOf } from '@teamcase/domain/checklists';
import { isValid } from '@teamcase/domain/signatures';
import { formatCount } from '../../utils/format';

const counted = (count, noun) => count > 0 && formatCount(count, noun);
const listed = (phrases) => phrases.filter(Boolean).join(', ');

function countMedia(media) {
  const count = (kind) => media.filter((item) => item.kind === kind).length;
  return [counted(count('image'), 'photo'), counted(count('video'), 'video'), counted(media.length - count('image') - count('video'), 'file')];
}

function checklistWith(checklist) {
  const findings = counted(progressOf(itemsOf(checklist)).findings, 'finding');
  return findings ? `the checklist with ${findings}` : 'the checklist';
}

const countAll = ({ media, tasks, notes, signatures }) => [
  ...countMedia(media),
  counted(tasks.length, 'task'),
  counted(notes.length, 'note'),
  counted(signatures.filter(isValid).length, 'signature'),
];

function leftOut(parts, seen) {
  const without = (name) => {
    const shown = new Set(seen[name]);
    return parts[name].filter((record) => !shown.has(record));
  };
  return { media: without('media'), tasks: without('tasks'), notes: without('notes'), signatures: without('signatures') };
}

/** What `useClientView` found, in words. All but `included` are '' where there is nothing to say. */
export function inWords({ parts, seen, includeMedia }) {
  const withoutCopy = listed(countMedia(seen.media.filter((item) => !item.preparing && !item.clientsCanDownload)));
  const notIncluded = listed([...(includeMedia ? [] : ['media']), ...countAll(leftOut(parts, seen))]);
  return {
    included: listed(["The case's details", seen.checklist && checklistWith(seen.checklist), ...countAll(seen)]),
    notIncluded: notIncluded && `Not included: ${notIncluded}`,
    checklist: parts.checklist && !seen.checklist ? `The client does not get ${checklistWith(parts.checklist)}, nor its photos and tasks.` : '',
    withoutCopy: withoutCopy && `Listed by name only, since no copy without a location could be made: ${withoutCopy}.`,
  };
}
