// A site is what the cases with one location share. Nobody keeps a register of them.
import { fold } from './typedText.js';

/** What the spellings of one place have in common. A gap counts only between digits, so "Unit 1, 12" is not "Unit 11, 2". */
export const siteSpelling = (text) =>
  fold(text ?? '')
    .replace(/[\s,.]+/g, ' ')
    .replace(/(\d) (?=\d)| /g, (_, digit) => (digit ? `${digit} ` : ''));
