import { ignore } from '../../utils/ignore';
import { sessionStore } from '../session/sessionStore';
import { openOutbox } from './outbox';

const opened = new Map();

/** Resolves the outbox of any of the signed-in person's memberships, while a workspace is open. */
export const outboxOf = (memberId) => opened.get(memberId);

/** Documentation of the person's other organisations sends itself too, though only the active one has reads to show it in. Returns stop. */
export function startOutboxes(activeId, confirmed) {
  const mine = sessionStore.get().memberships.map(({ id }) => [id, openOutbox(id, id === activeId ? confirmed : null)]);
  for (const [id, opening] of mine) opened.set(id, opening);
  return () => {
    opened.clear();
    for (const [, opening] of mine) opening.then((outbox) => outbox.close(), ignore);
  };
}
