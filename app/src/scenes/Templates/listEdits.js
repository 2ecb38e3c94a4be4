export const without = (list, index) => list.filter((_, at) => at !== index);

export const replaced = (list, index, entry) => list.map((other, at) => (at === index ? entry : other));

export const inserted = (list, index, entry) => [...list.slice(0, index), entry, ...list.slice(index)];

/** In place of the entry at `index`, one like it for each of `lines`, which becomes its text `name`. */
export const spread = (list, index, name, lines) =>
  list.flatMap((entry, at) => (at === index ? lines.map((line) => ({ ...entry, [name]: line })) : entry));

/** The lines of a pasted list, without their bullets, boxes or numbers. */
export const linesOf = (text) =>
  text
    .split(/[\r\n\v\u2028]+/)
    .map((line) =>
      line
        .replace(/^\s*(?:(?:[-–*]|\d{1,3}[.)]|\[[ xX]?\])\s+|[•·◦▪☐□☑✓\uf0b7]\s*)+/u, '')
        .replace(/\s+/g, ' ')
        .trim()
    )
    .filter(Boolean);

/** `step` is -1 for up and 1 for down. */
export const moved = (list, index, step) => inserted(without(list, index), index + step, list[index]);

export const withItems = (sections, index, change) => replaced(sections, index, { ...sections[index], items: change(sections[index].items) });

/** Past either end of its section, an item passes into the next one. */
export function movedItem(sections, from, index, step) {
  const { items } = sections[from];
  if (items[index + step]) return withItems(sections, from, () => moved(items, index, step));
  const emptied = withItems(sections, from, () => without(items, index));
  return withItems(emptied, from + step, (others) => inserted(others, step > 0 ? 0 : others.length, items[index]));
}

/** What was typed for another type of answer is set aside: it cannot hold up the save, and comes back with its type. */
export function retyped({ label, type: oldType, required, setAside, ...details }, type) {
  const { [type]: returning, ...others } = { ...setAside, ...(Object.keys(details).length > 0 && { [oldType]: details }) };
  return { label, type, required, ...returning, ...(Object.keys(others).length > 0 && { setAside: others }) };
}

/** The first of a form's errors at this path or inside it. */
export const errorUnder = (errors, path) => Object.entries(errors).find(([name]) => `${name}.`.startsWith(`${path}.`))?.[1];
