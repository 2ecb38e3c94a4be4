// Drawn at random and not counted, so that a server that was restored from a backup never gives an old number a new meaning.
export const up = (run) => run(`ALTER TABLE cases ADD COLUMN revision integer NOT NULL DEFAULT (random() * 2147483647)::integer`);
