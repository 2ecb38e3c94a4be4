// Two people's edits of one list, whose entries have no ids. An entry is an object with a `name`; one with `heading` starts a group.
import { diffArrays } from 'diff';

const same = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
const textOf = (entry) => JSON.stringify(Object.entries(entry).sort());
const nameOf = ({ heading, name }) => `${Boolean(heading)} ${name}`;

function likeness(one, other) {
  const shared = (a, b) => [...a, null].findIndex((letter, at) => letter !== b[at]);
  const [a, b] = [[...one.name], [...other.name]];
  return shared(a, b) + shared(a.reverse(), b.reverse());
}

/**
 * An edited list as a Map from id to entry, in order. An entry's id is its position in `base`, however it was changed or moved.
 * A new one's id is its name, so that two people who add the same thing add it once.
 */
function identify(base, edited) {
  const ids = new Map();
  const taken = new Set();
  function pair(from, to) {
    if (taken.has(from) || ids.has(to)) return;
    taken.add(from);
    ids.set(to, from);
  }

  // Between two unchanged entries lies a stretch of those that are gone from there, and those that came.
  const stretches = [{ gone: [], come: [] }];
  let [from, to] = [0, 0];
  for (const { added, removed, count } of diffArrays(base.map(textOf), edited.map(textOf))) {
    for (let step = 0; step < count; step += 1) {
      if (removed) stretches.at(-1).gone.push(from++);
      else if (added) stretches.at(-1).come.push(to++);
      else pair(from++, to++);
    }
    if (!added && !removed) stretches.push({ gone: [], come: [] });
  }

  const [gone, come] = ['gone', 'come'].map((side) => stretches.flatMap((stretch) => stretch[side]));
  for (const keyOf of [textOf, nameOf]) {
    const keys = edited.map(keyOf);
    for (const old of gone) {
      const key = keyOf(base[old]);
      come.forEach((at) => keys[at] === key && pair(old, at));
    }
  }
  // What is left was renamed where it stood, or else removed or added.
  for (const stretch of stretches) {
    const candidates = stretch.gone.flatMap((old) => stretch.come.flatMap((at) => (base[old].heading === edited[at].heading ? [[old, at]] : [])));
    const scored = candidates.map(([old, at]) => ({ old, at, score: likeness(base[old], edited[at]) }));
    scored.sort((a, b) => b.score - a.score).forEach(({ old, at }) => pair(old, at));
  }

  const entries = new Map();
  edited.forEach((entry, at) => {
    let id = ids.get(at) ?? nameOf(entry);
    while (entries.has(id)) id += '+';
    entries.set(id, entry);
  });
  return entries;
}

/** My value of each field that I changed, and theirs of the others. */
export function mergeFields(base, mine, newer) {
  const changed = Object.keys({ ...base, ...mine }).filter((name) => !same(base[name], mine[name]));
  return { ...newer, ...Object.fromEntries(changed.map((name) => [name, mine[name]])) };
}

/** The merged entries by id. Where we both touched one, my intent wins: my edit over their removal, and my removal over their edit. */
function mergeEntries(base, mine, newer) {
  const merged = new Map([...newer].filter(([id]) => !(id in base)));
  for (const [id, entry] of mine) {
    if (id in base && newer.has(id)) merged.set(id, mergeFields(base[id], entry, newer.get(id)));
    else if (!(id in base) || textOf(entry) !== textOf(base[id])) merged.set(id, entry);
  }
  // A group that one of us removed stays for what the other put into it.
  for (const [side, other] of [
    [mine, newer],
    [newer, mine],
  ]) {
    let heading;
    for (const [id, entry] of side) {
      if (entry.heading) heading = id;
      else if (heading !== undefined && merged.has(id) && !other.has(id) && !merged.has(heading)) merged.set(heading, side.get(heading));
    }
  }
  return merged;
}

/** `newer` with all that I changed since `base`: additions, removals, moves and each edited field. */
export function mergeLists(base, myList, newerList) {
  const [mine, newer] = [identify(base, myList), identify(base, newerList)];
  const merged = mergeEntries(base, mine, newer);
  const [myIds, newerIds] = [mine, newer].map((side) => [...side.keys()].filter((id) => merged.has(id)));
  const placedByMe = new Set(diffArrays([...base.keys()], myIds).flatMap(({ added, value }) => (added ? value : [])));
  const order = newerIds.filter((id) => id in base && !placedByMe.has(id));

  /** Each missing entry follows the one that it follows on its own side. */
  function insertMissing(ids, goesFirst) {
    ids.forEach((id, at) => {
      if (order.includes(id)) return;
      let position = order.indexOf(ids[at - 1]) + 1;
      while (position < order.length && goesFirst(order[position])) position += 1;
      order.splice(position, 0, id);
    });
  }
  insertMissing(myIds, () => false);
  // A heading of theirs must not cut my additions off from their group.
  insertMissing(newerIds, (id) => placedByMe.has(id) && !merged.get(id).heading);
  return order.map((id) => merged.get(id));
}
