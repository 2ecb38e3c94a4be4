import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getIn, useFormik } from 'formik';
import { v4 as uuid } from 'uuid';
import { fieldErrors } from '@teamcase/domain/fields';
import { useOnline } from '../../queries/connection';
import { useDraft } from '../../queries/drafts';

const same = (a, b) => JSON.stringify(a ?? '') === JSON.stringify(b ?? '');
const differing = (values, other) => Object.keys(values).filter((name) => !same(values[name], other[name]));
const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

/**
 * A form that never loses what is typed: Formik, a zod schema, the server's field errors, a draft, and conflicts.
 *
 * It starts from `record` (an edit) or `defaults` (a create), and no later refetch changes it. `defaults` also names the fields.
 * `save({ id, values, changes, version })` gets an id that is the same on every retry, all parsed values, those that changed, and the
 * version that they were changed from. `onSaved` gets its result. `resetOnSave` empties a form that stays on screen.
 */
export function useForm({ schema, defaults, record, draft: draftOptions, save, onSaved, resetOnSave }) {
  const online = useOnline();
  const { draft, saveDraft, clearDraft } = useDraft(draftOptions.key, draftOptions);
  const names = Object.keys(defaults);
  const startFrom = (source) => ({ id: source?.id ?? uuid(), version: source?.version, values: source ? pick(source, names) : defaults });

  const [base, setBase] = useState(() => draft?.base ?? startFrom(record));
  const [initialValues] = useState(() => ({ ...base.values, ...draft?.values }));
  const [state, setState] = useState({ restored: !!draft });
  const inputs = useRef({});

  const check = (values) => schema.safeParse(values).error;
  const formik = useFormik({
    initialValues,
    validateOnChange: !!state.tried,
    validate: (values) => (check(values) ? fieldErrors(check(values)) : {}),
  });
  const { values } = formik;
  const dirty = differing(values, base.values).length > 0;

  useEffect(() => {
    if (dirty) saveDraft({ base, values });
    else clearDraft();
  }, [dirty, base, values, saveDraft, clearDraft]);

  // Called from an effect, so that a leave guard has seen that the form is clean before `onSaved` navigates.
  const announce = useEffectEvent((saved) => onSaved?.(saved.result));
  useEffect(() => {
    if (state.saved) announce(state.saved);
  }, [state.saved]);

  function restart(nextBase, nextState = {}) {
    clearDraft();
    setBase(nextBase);
    formik.resetForm({ values: nextBase.values });
    setState(nextState);
  }

  function finish(result, typed) {
    const kept = { id: base.id, version: result?.version, values: typed };
    restart(resetOnSave ? startFrom() : kept, { saved: { result } });
  }

  function refuse(errors) {
    formik.setErrors(errors);
    const input = inputs.current[Object.keys(errors)[0]];
    input?.focus();
    // With no input to bring into view, the message goes beside the save button.
    setState({ tried: true, failure: input ? null : Object.values(errors)[0] });
  }

  async function send(typed, from) {
    const { data, error: invalid } = schema.safeParse(typed);
    if (invalid) return refuse(fieldErrors(invalid));
    const changes = pick(data, differing(typed, from.values));
    if (record && Object.keys(changes).length === 0) return finish(record, pick(record, names));
    setState({ tried: true, saving: true });
    try {
      finish(await save({ id: from.id, values: data, changes, version: from.version }), typed);
    } catch (error) {
      if (error.fields) return refuse(error.fields);
      if (!error.current) return setState({ tried: true, failure: error.message });
      // The newer record already holds all my changes, as when only the reply to my last save was lost.
      if (differing(changes, error.current).length === 0) return finish(error.current, typed);
      setState({ tried: true, newer: error.current });
    }
  }

  function reapply(keptNames) {
    const newer = { ...startFrom(state.newer), id: base.id };
    const merged = { ...newer.values, ...pick(values, keptNames) };
    if (keptNames.length === 0) return finish(state.newer, merged);
    setBase(newer);
    formik.setValues(merged, false);
    return send(merged, newer);
  }

  const setValue = (name, value) => !state.saving && formik.setFieldValue(name, value);
  const conflictIn = (name) => ({ name, newer: state.newer[name], mine: values[name], changedByMe: !same(values[name], base.values[name]) });

  return {
    values,
    errors: formik.errors,
    dirty,
    online,
    saving: !!state.saving,
    failure: state.failure,
    restored: !!state.restored && dirty,
    setValue,
    /** The props of one field: `<TextField label="Title" {...form.field('title')} />`. */
    field: (name) => ({
      value: getIn(values, name),
      error: formik.errors[name],
      onChange: (value) => setValue(name, value),
      ref: (input) => void (inputs.current[name] = input),
    }),
    submit: () => online && !state.saving && send(values, base),
    discard: () => restart(startFrom(record)),
    /** For a record that was just deleted: drops the changes and leaves through `onSaved`. */
    abandon: () => restart(base, { saved: {} }),
    conflict: state.newer && { fields: differing(values, state.newer).map(conflictIn), reapply, dismiss: () => setState({ tried: true }) },
  };
}
