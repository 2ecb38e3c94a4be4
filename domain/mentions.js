// A note's text holds "@Ann Lee" as it was typed, and its `mentionedAs` says whom that means: `{ memberId: 'Ann Lee' }`. So the text can be
// read and searched as it is, and is shown with the names that people have now.
import { fold } from './typedText.js';

export const MOST_MENTIONS = 50;

// Not `\p{L}`, so that a name can run into the next word in scripts that are written without spaces.
const IN_WORD = /[0-9A-Za-z\u00c0-\u024f\u0370-\u052f]/;
const LONGEST_SEARCH = 30;

/** The "@" of an e-mail address begins none. */
const beginsMention = (text, at) => !IN_WORD.test(text[at - 1] ?? '');

/** A text in pieces, `{ text, memberId? }`. Of two names that fit, the longer wins, and then the earlier. */
function splitAtMentions(text, names) {
  const longestFirst = [...names].sort(([, a], [, b]) => b.length - a.length);
  const parts = [];
  let done = 0;
  for (let at = text.indexOf('@'); at >= 0; at = text.indexOf('@', Math.max(at + 1, done))) {
    const fits = ([, name]) => text.startsWith(name, at + 1) && !IN_WORD.test(text[at + 1 + name.length] ?? '');
    const [memberId, name] = (beginsMention(text, at) && longestFirst.find(fits)) || [];
    if (!memberId) continue;
    parts.push({ text: text.slice(done, at) }, { text: name, memberId });
    done = at + 1 + name.length;
  }
  return [...parts, { text: text.slice(done) }];
}

/** Whom a text mentions, as `{ memberId: name }`, out of `candidates` of the same shape. */
export function mentionsIn(text, ...candidates) {
  const found = splitAtMentions(text, candidates.flatMap(Object.entries)).filter(({ memberId }) => memberId);
  return Object.fromEntries(found.map((part) => [part.memberId, part.text]));
}

/** A note's text in pieces, `{ text, memberId? }`, with today's names. `nameOf` turns a member's id into their name. */
export const noteParts = ({ body, mentionedAs = {} }, nameOf) =>
  splitAtMentions(body, Object.entries(mentionedAs)).map((part) =>
    part.memberId ? { ...part, text: `@${nameOf(part.memberId) || part.text}` } : part
  );

export const noteText = (note, nameOf) =>
  noteParts(note, nameOf)
    .map(({ text }) => text)
    .join('');

/** What to type for each active member, as `{ memberId: name }`. Namesakes are numbered in the order of `members`: "Sam", "Sam (2)". */
export function mentionNames(members) {
  const seen = new Map();
  const numbered = members
    .filter(({ active }) => active)
    .map(({ id, displayName }) => {
      seen.set(displayName, (seen.get(displayName) ?? 0) + 1);
      return [id, seen.get(displayName) > 1 ? `${displayName} (${seen.get(displayName)})` : displayName];
    });
  return Object.fromEntries(numbered);
}

/** The mention that is being typed before `caret`: its `start`, and the `[memberId, name]` of those `names` that it could become. */
export function offerMentions(text, caret, names) {
  const start = text.slice(0, caret).lastIndexOf('@');
  const typed = text.slice(start + 1, caret);
  if (start < 0 || !beginsMention(text, start) || typed.length > LONGEST_SEARCH || /^\s|\n/.test(typed)) return { start, offers: [] };
  return { start, offers: Object.entries(names).filter(([, name]) => ` ${fold(name)}`.includes(` ${fold(typed)}`)) };
}
