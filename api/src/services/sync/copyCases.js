import { Refusal } from '@teamcase/domain/errors';
import { logFault } from '../../support/log.js';
import { answerReads, newRoom } from './answerReads.js';

// In characters. A line is what a device handles at once, and the most that a cut reply loses. A phone holds all of a reply in memory.
const LENGTH = { line: 50_000, reply: 4_000_000 };

/** Only answers that are whole. The device asks for the others with ordinary reads, and so learns of a failure too. */
async function wholeAnswers(routes, asMember, reads) {
  const room = newRoom();
  try {
    const answers = await answerReads(routes, asMember, reads, room);
    return room.characters > 0 ? answers : answers.slice(0, -1);
  } catch (error) {
    if (!(error instanceof Refusal)) logFault('copying a case', error);
    return [];
  }
}

/**
 * Makes the same `reads` of one case after the other, each case in a transaction of its own, and yields lines of `[{ id, answers }]`.
 * It ends with the case that spends the `characters`, or that could not be answered in full.
 */
export async function* copyCases(routes, asMember, { ids, reads, characters = Infinity }) {
  let left = Math.min(characters, LENGTH.reply);
  let line = '';
  for (const id of ids) {
    const ofCase = reads.map((read) => ({ ...read, id }));
    const answers = await wholeAnswers(routes, asMember, ofCase);
    const text = JSON.stringify({ id, answers });
    line += line ? `,${text}` : text;
    left -= text.length;
    if (left <= 0 || answers.length < reads.length) break;
    if (line.length < LENGTH.line) continue;
    yield `[${line}]\n`;
    line = '';
  }
  if (line) yield `[${line}]\n`;
}
