/** "1 photo", "3 photos", or nothing for none. */
export const counted = (count, noun) => count > 0 && `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Keeps text that runs from the right, such as a name, from drawing the date beside it into its direction. */
const isolated = (text) => (/[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(text) ? `\u2068${text}\u2069` : text);

/** The parts that are there, on one line. */
export const joined = (...parts) => parts.filter(Boolean).map(isolated).join(' · ');

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy(records, keyOf) {
  const groups = new Map();
  for (const record of records) {
    const key = keyOf(record);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return groups;
}
