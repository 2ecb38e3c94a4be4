import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useEntry, useOutbox } from '../../queries/outbox';
import { parse } from '../../services/outbox/attempt';
import { keyOf } from '../../services/outbox/kinds';

/**
 * One field that makes one record after another. Its text is a draft in `input.slot`, and on `submit` it empties at once.
 * `type(text, others)` may give the record's other values with it.
 */
export function useLine(write, name, input) {
  const outbox = useOutbox();
  const key = keyOf(write, input);
  const entry = useEntry(key);
  const [error, setError] = useState(null);
  useEffect(() => () => outbox.leave(key), [outbox, key]);

  return {
    text: entry?.input.values[name] ?? '',
    values: entry?.input.values,
    error: error ?? entry?.refusal?.message,
    type(text, others) {
      setError(null);
      if (text) outbox.keep(write, { ...input, id: uuid(), values: { ...others, [name]: text } });
      else outbox.discard(outbox.find(key));
    },
    /** Returns whether the text was taken. */
    submit() {
      const draft = outbox.find(key);
      if (!draft) return false;
      const { fields } = parse(write, draft.input);
      if (fields) setError(fields[name]);
      else outbox.sendFromSlot(draft);
      return !fields;
    },
  };
}
