// For `memo`: a move must draw again only the days that it touches.

// Unsent changes make new objects at each turn, so a card is compared by what it shows.
const SHOWN = ['id', 'version', 'title', 'dueDate', 'assigneeMemberId', 'urgent', 'status', 'unsent', 'case'];
export const sameCards = (a, b) =>
  a.length === b.length && a.every((card, at) => card === b[at] || SHOWN.every((name) => card[name] === b[at][name]));

export const sameCell = (a, b) => a.dueDate === b.dueDate && sameCards(a.tasks, b.tasks) && sameCards(a.coming, b.coming);

/** Compares each prop by its function in `comparers`, or else by identity. */
export const sameProps = (comparers) => (before, after) =>
  Object.keys(after).every((name) => (comparers[name] ?? Object.is)(before[name], after[name]));
