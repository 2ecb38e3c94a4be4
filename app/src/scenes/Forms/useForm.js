import { createRef, useEffect, useEffectEvent, useRef, useState } from 'react';
import { getIn, setIn, useFormik } from 'formik';
import { v4 as uuid } from 'uuid';
import { fieldErrors } from '@teamcase/domain/fields';
import { useOnline } from '../../queries/connection';
import { useEntry, useOutbox } from '../../queries/outbox';
import { differing, editOf, pick } from '../../services/outbox/edits';
import { keyOf, kindOf } from '../../services/outbox/kinds';

/**
 * A form that never loses what is typed. Each keystroke goes into a draft of `write` in the outbox, and every other field follows `record`.
 * Without a record it creates one, from `defaults`, which also names the fields. `input` is the rest of the write's input, and `draftId`
 * opens one of several new records. `onSaved` gets the result, also of a save that settles later.
 */
export function useForm({ write, input, defaults, record, draftId, readOnly, onSaved }) {
  const outbox = useOutbox();
  const online = useOnline();
  const [newId, setNewId] = useState(() => draftId ?? uuid());
  useEffect(() => void (draftId && setNewId(draftId)), [draftId]);
  const key = keyOf(write, { ...input, id: record?.id ?? newId });
  const entry = useEntry(key);

  const names = Object.keys(defaults);
  const stored = record ? pick(record, names) : defaults;
  const typed = () => ({ ...stored, ...outbox.find(key)?.input.values });
  // What can no longer be saved is not shown as if it were the record's.
  const values = readOnly ? stored : typed();
  const [state, setState] = useState({ restored: !!entry });
  const storedBeforeTyping = useRef(stored);
  if (!entry) storedBeforeTyping.current = stored;

  const errorsIn = (some) => fieldErrors(write.schema.safeParse(some).error ?? { issues: [] });
  const formik = useFormik({ initialValues: values, validate: errorsIn });
  const inputs = useRef({});

  function showErrors(errors) {
    formik.setErrors(errors);
    const field = inputs.current[Object.keys(errors)[0]]?.current;
    field?.focus();
    // With no input to bring into view, the message goes beside the save button.
    setState({ tried: true, failure: field ? null : Object.values(errors)[0] });
  }

  function restart(nextState = {}) {
    setNewId(uuid());
    formik.resetForm();
    setState(nextState);
  }

  const hear = useEffectEvent((settled, { status, result, error }) => {
    if (keyOf(kindOf(settled), settled.input) !== key) return;
    if (status === 'done') restart({ saved: { result } });
    else if (status === 'discarded') restart();
    else if (error?.fields) showErrors(error.fields);
    else if (error?.current) setState({ tried: true, newer: error.current });
  });
  useEffect(() => outbox.onOutcome((...heard) => hear(...heard)), [outbox]);
  useEffect(() => () => outbox.leave(key), [outbox, key]);

  // Called from an effect, so that a leave guard has seen that the form is clean before `onSaved` navigates.
  const announce = useEffectEvent((saved) => onSaved?.(saved.result));
  useEffect(() => {
    if (state.saved) announce(state.saved);
  }, [state.saved]);

  function inputFor(changes) {
    if (!record) return { ...input, id: newId, values: { ...typed(), ...changes } };
    return { ...editOf(record, changes), ...input, before: write.keepsBefore && pick(record, Object.keys(changes)) };
  }

  function setValue(path, value) {
    const next = setIn(typed(), path, value);
    const [name] = path.split(/[.[]/);
    const draft = outbox.find(key);
    if (!record && !draft?.sent && differing(next, defaults).length === 0) outbox.discard(draft);
    else outbox.keep(write, inputFor({ [name]: next[name] }));
    if (state.failure) setState({ tried: true });
    formik.setValues(next, !!state.tried);
  }

  function submit() {
    if (!online) return;
    const errors = errorsIn(typed());
    if (Object.keys(errors).length > 0) return showErrors(errors);
    if (record && !outbox.find(key)) return setState({ saved: { result: record } });
    setState({ tried: true });
    outbox.send(write, inputFor({}), { strict: true });
  }

  function conflictWith(newer) {
    const { values: changes, before } = entry.input;
    const mine = { ...storedBeforeTyping.current, ...changes, ...(before && write.merge?.(before, changes, pick(newer, Object.keys(changes)))) };
    const fields = differing(mine, newer)
      .filter((name) => name in newer)
      .map((name) => ({ name, newer: newer[name], mine: mine[name], changedByMe: name in entry.refusal.theirs }));

    async function reapply(keptNames) {
      setState({ tried: true });
      const seen = { ...entry, refusal: { version: newer.version, theirs: pick(newer, keptNames) } };
      if (keptNames.length > 0) return outbox.reapply(seen, pick(mine, keptNames), { strict: true });
      outbox.discard(entry);
      setState({ saved: { result: newer } });
    }
    return { fields, reapply, dismiss: () => setState({ tried: true }) };
  }

  const refusal = entry?.refusal;
  return {
    write,
    entry,
    values,
    errors: formik.errors,
    dirty: !!entry,
    online,
    readOnly,
    saving: entry?.state === 'sending',
    unconfirmed: entry?.state === 'waiting',
    failure: state.failure ?? (refusal && !refusal.theirs && !(refusal.fields && state.tried) && refusal.message),
    restored: !!state.restored && !!entry,
    setValue,
    /** The props of one field: `<TextField label="Title" {...form.field('title')} />`. */
    field: (name) => ({
      value: getIn(values, name),
      error: formik.errors[name],
      onChange: (value) => setValue(name, value),
      ref: (inputs.current[name] ??= createRef()),
    }),
    submit,
    discard: () => outbox.discard(outbox.find(key)),
    /** For a record that was just deleted: drops the changes and leaves through `onSaved`. */
    abandon() {
      outbox.discard(outbox.find(key));
      setState({ saved: {} });
    },
    conflict: state.newer && refusal?.theirs && conflictWith(state.newer),
  };
}
