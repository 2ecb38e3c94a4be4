import { notifyManager } from '@tanstack/react-query';
import { ignore } from '../../utils/ignore';
import { connection } from '../network/connection';
import { attempt, invalid, parse, refusalOf } from './attempt';
import { fingerprintsOf, pick, trimmed, withSent } from './edits';
import { kindOf, laneOf } from './kinds';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
// After this many faults of the server in a row a write stands aside, so that those behind it can go.
const MOST_FAULTS = 4;

const isDue = ({ state }) => state === 'sending' || state === 'waiting';

/** Sends the entries that are due, one at a time in each lane, until each is done or refused. `report(entry, outcome)` hears how they fare. */
export function startSender({ memberId, entries, confirmed, report }) {
  const busyLanes = new Set();
  const restingLanes = new Map();
  const faults = new Map();
  let stopped = false;

  const inLane = (lane) => entries.get().filter((entry) => laneOf(entry) === lane);

  async function show(entry, record) {
    if (!confirmed) return;
    // The write stands even if the reads cannot be brought up to date now.
    await Promise.resolve(kindOf(entry).show?.(confirmed, record, entry.input)).catch(ignore);
    // Screens hear of new data a moment later. Until then the entry must stay, or the old value would flash up.
    await new Promise((resolve) => notifyManager.schedule(resolve));
  }

  /** Other edits of the record follow on from this one, and give up the fields that it has since overruled. */
  function carryOver({ id, input, savedAt }, lane, values, record) {
    for (const other of inLane(lane)) {
      if (other.id === id || other.input.id !== input.id || !other.input.base || !values) continue;
      const names = Object.keys(other.input.values).filter((name) => !(name in values && other.savedAt < savedAt));
      const version = other.input.version === record?.version - 1 ? record.version : other.input.version;
      if (names.length > 0) entries.put({ ...other, input: { ...other.input, version, values: pick(other.input.values, names) } });
      else entries.remove(other).then(() => report(other, { status: 'discarded' }));
    }
  }

  /** Later drafts that name the edited record are told of its new version, or they would take this edit for a colleague's. */
  function tellDrafts({ input, savedAt }, record) {
    if (!input.base || !record) return;
    for (const other of entries.get().filter((entry) => entry.state === 'draft' && entry.savedAt >= savedAt)) {
      const followed = kindOf(other).afterEdit?.(other.input, record);
      if (followed) entries.put({ ...other, input: followed });
    }
  }

  function finish(entry, values, outcome) {
    carryOver(entry, laneOf(entry), values, outcome.result);
    tellDrafts(entry, outcome.result);
    const latest = entries.byId(entry.id);
    if (!latest) return;
    if (latest.input !== entry.input) {
      // The person went on while it was on its way. A create keeps its marks, by which its repeat knows what was retyped.
      if (!latest.input.base) return;
      // A field that was added meanwhile began at the old version, so a colleague's edit in between must still be noticed.
      const version = outcome.result?.version === latest.input.version + 1 ? outcome.result.version : latest.input.version;
      const rest = trimmed({ ...latest.input, version, base: { ...latest.input.base, ...fingerprintsOf(values) } });
      if (rest) return entries.put({ ...latest, input: rest, sent: undefined });
    }
    // Nobody is waiting for this reply any more, so the part that was refused has to stay in sight.
    const message = (latest.state === 'waiting' || latest.unattended) && kindOf(entry).unmet?.(outcome.result);
    if (message) {
      report(latest, { status: 'refused', error: { message } });
      return entries.put({ ...latest, state: 'refused', refusal: { message } });
    }
    report(latest, outcome);
    return entries.remove(latest);
  }

  async function refuse(entry, outcome) {
    const latest = entries.byId(entry.id);
    if (!latest) return;
    const wentOn = latest.input !== entry.input;
    await entries.put({ ...latest, sent: entry.sent, ...(!wentOn && { state: 'refused', refusal: refusalOf(outcome.error, entry.input) }) });
    if (!wentOn) report(latest, outcome);
  }

  function rest(lane, outcome) {
    const delay = Math.min((restingLanes.get(lane)?.delay ?? FIRST_RETRY_MS / 2) * 2, LONGEST_RETRY_MS);
    const timer = setTimeout(() => {
      restingLanes.set(lane, { delay });
      wake();
    }, delay);
    restingLanes.set(lane, { delay, timer });
    hold(inLane(lane), outcome.error);
  }

  function hold(some, error) {
    for (const entry of some.filter(({ state }) => state === 'sending')) {
      entries.put({ ...entry, state: 'waiting' }).then(() => report(entry, { status: entry.sent ? 'unknown' : 'queued', error }));
    }
  }

  /** Resolves the outcome if it is still unknown, and otherwise nothing. */
  async function send(entry) {
    const { values, fields } = parse(kindOf(entry), entry.input);
    if (fields) return refuse(entry, invalid(fields));
    await entries.put({ ...entry, sent: withSent(entry.sent, values) });
    if (stopped) return;
    const outcome = await attempt(memberId, entry, values);
    const { status, result, error } = outcome;
    if (!stopped && (status === 'done' || error.current)) await show(entry, result ?? error?.current);
    if (stopped) return;

    faults.set(entry.id, error?.status >= 500 ? (faults.get(entry.id) ?? 0) + 1 : 0);
    if (status === 'unknown' && faults.get(entry.id) < MOST_FAULTS) return outcome;
    faults.delete(entry.id);
    if (status === 'done') await finish(entry, values, outcome);
    else await refuse(status === 'unknown' ? { ...entry, sent: withSent(entry.sent, values) } : entry, { status: 'refused', error });
  }

  async function drain(lane) {
    busyLanes.add(lane);
    let askedAgain = false;
    for (let entry; !stopped && connection.isOnline() && (entry = inLane(lane).find(isDue));) {
      const unknown = await send(entry);
      if (!unknown) restingLanes.delete(lane);
      // Mostly only the reply was lost, and asking again at once gives the truth before anything is said.
      else if (askedAgain || unknown.error.code !== 'unreachable' || entry.state === 'waiting') {
        rest(lane, unknown);
        break;
      }
      askedAgain = !!unknown;
    }
    busyLanes.delete(lane);
    if (!stopped && !connection.isOnline()) hold(inLane(lane));
  }

  /** Starts what is due. A lane that rests after a failure waits, unless it is `prompted`. */
  function wake(prompted = () => false) {
    for (const lane of new Set(entries.get().filter(isDue).map(laneOf))) {
      if (stopped || busyLanes.has(lane) || (restingLanes.get(lane)?.timer && !prompted(lane))) continue;
      clearTimeout(restingLanes.get(lane)?.timer);
      restingLanes.set(lane, { delay: restingLanes.get(lane)?.delay });
      drain(lane);
    }
  }

  const wakeAll = () => wake(() => true);
  const stopFollowing = connection.subscribe((online) => online && entries.adopt().then(wakeAll, wakeAll));
  wakeAll();

  return {
    wake: (entry) => wake((lane) => lane === laneOf(entry)),
    stop() {
      stopped = true;
      stopFollowing();
      restingLanes.forEach(({ timer }) => clearTimeout(timer));
    },
  };
}
