import { diffWordsWithSpace } from 'diff';

const CONTEXT = 60;
const MOST_EDITS = 500;

/** Leaves out the middle of a long stretch that both texts share, cutting at a line or a word where there is one. */
function shorten(text, { isFirst, isLast }) {
  if (text.length <= CONTEXT * 3) return text;
  const gap = text.includes('\n') ? '\n' : ' ';
  const start = isFirst ? '' : text.slice(0, CONTEXT).replace(/\n.*$|\s\S*$/, '');
  const end = isLast ? '' : text.slice(-CONTEXT).replace(/^.*\n|^\S*\s/, '');
  return [start, '…', end].filter(Boolean).join(gap);
}

/** Each of two texts as parts, `{ text, marked }`, where the marked ones are not in the other. Texts with no word in common stay unmarked. */
export function markDifferences(one, other) {
  const changes = diffWordsWithSpace(one, other, { maxEditLength: MOST_EDITS }) ?? [];
  const isShared = ({ added, removed }) => !added && !removed;
  if (one === other || !changes.some((change) => isShared(change) && change.value.trim())) return [one, other].map((text) => [{ text }]);
  const parts = changes.map((change, at) =>
    isShared(change)
      ? { text: shorten(change.value, { isFirst: at === 0, isLast: at === changes.length - 1 }) }
      : { text: change.value, marked: true, side: change.added ? 1 : 0 }
  );
  return [0, 1].map((side) => parts.filter((part) => !part.marked || part.side === side));
}
