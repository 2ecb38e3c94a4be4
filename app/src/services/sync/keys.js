import { READS } from './reads';

/** The key of each read: `keys.notes(caseId)`. Called without its argument, a factory gives the prefix of all such reads. */
export const keys = Object.fromEntries(Object.keys(READS).map((name) => [name, (argument) => (argument === undefined ? [name] : [name, argument])]));
