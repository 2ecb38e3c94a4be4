// What the words in a column of statuses, people or priorities mean.
import { CASE_STATUS_LABELS } from '../cases.js';
import { fold, spellings, tidyAddress } from '../typedText.js';
import { bare } from './columns.js';

const STATUS_WORDS = {
  open: 'new, to do, not started, opened, offen, neu, ouvert, abierto, aperto',
  in_progress: 'started, ongoing, doing, under way, wip, in arbeit, in bearbeitung, en cours, en curso, in corso',
  on_hold: 'hold, waiting, paused, blocked, wartend, en attente, en espera',
  closed: 'done, complete, completed, finished, resolved, erledigt, geschlossen, abgeschlossen, termine, ferme, cerrado, chiuso',
  archived: 'archiviert, archive',
};
const URGENT_WORDS = 'yes, y, true, x, urgent, high, critical, emergency, ja, wahr, oui, vrai, si, hoch';
const CALM_WORDS = 'no, n, false, normal, medium, low, routine, nein, falsch, non, faux';

const meaning = (words, value) => words.split(',').map((word) => [bare(word), value]);
const STATUSES = new Map(Object.entries(STATUS_WORDS).flatMap(([status, words]) => meaning(`${CASE_STATUS_LABELS[status]}, ${words}`, status)));
const URGENCIES = new Map([...meaning(URGENT_WORDS, true), ...meaning(CALM_WORDS, false)]);

// "Ode, Ben" is "Ben Ode".
const nameKeys = (name) => spellings(name).map((spelling) => (spelling.match(/[\p{L}\p{N}]+/gu) ?? []).sort().join(' '));

function findMember(members, text) {
  const [address] = /[^\s<]+@[^\s>]+/.exec(text.slice(0, 400)) ?? [];
  const keys = nameKeys(text);
  const found = members.filter((member) => (address ? member.email === tidyAddress(address) : member.keys.some((key) => key && keys.includes(key))));
  return found.length === 1 ? found[0].id : undefined;
}

/** `meaningOf(field, text)` is undefined for a value that is neither known nor matched. `unknown()` then lists those that were not known. */
export function createMatcher(members, matches = {}, texts = {}) {
  const team = members.map((member) => ({ ...member, keys: nameKeys(member.displayName) }));
  // 1 and 0 are yes and no, unless they stand among other ranks.
  const isFlag = texts.urgent?.every((text) => !/^[2-9]$/.test(text));
  const recognise = {
    status: (text) => STATUSES.get(bare(text)),
    ownerMemberId: (text) => findMember(team, text),
    urgent: (text) => (isFlag && /^[01]$/.test(text) ? text === '1' : URGENCIES.get(bare(text))),
  };
  const keyOf = (field, text) => `${field} ${fold(text).replace(/\s+/g, ' ').trim()}`;
  const chosen = new Map(Object.entries(matches).flatMap(([field, values]) => Object.entries(values).map(([text, to]) => [keyOf(field, text), to])));
  const seen = new Map();

  function meaningOf(field, text) {
    const key = keyOf(field, text);
    if (!seen.has(key)) seen.set(key, { field, value: text, rowCount: 0, known: recognise[field](text) });
    seen.get(key).rowCount += 1;
    return chosen.get(key) ?? seen.get(key).known;
  }

  const unknown = () => [...seen.values()].flatMap(({ known, ...entry }) => (known === undefined ? entry : []));
  return { meaningOf, unknown };
}
