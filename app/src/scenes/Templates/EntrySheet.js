import { useState } from 'react';
import { fieldErrors } from '@teamcase/domain/fields';
import Button from '../../components/Button';
import { Inline } from '../../components/Layout';
import Sheet from '../../components/Sheet';
import { errorUnder, linesOf } from './listEdits';

/**
 * Edits one task, section or item. Each keystroke goes straight into the template's form, and so into its draft. `children` is a
 * function of `field(name)`, which gives a field's props, and `line(name)`, for one line of text, in which Enter is Done. A new entry that
 * is closed while `blank` is removed again. Pasting several lines into the field `splits.name` calls `splits.into(lines)`.
 */
export default function EntrySheet({
  title,
  schema,
  entry,
  isNew,
  blank,
  removeLabel = 'Remove',
  splits,
  onChange,
  onRemove,
  onAnother,
  onClose,
  children,
}) {
  const [tried, setTried] = useState(!isNew);
  const { error } = schema.safeParse(entry);
  const errors = tried && error ? fieldErrors(error) : {};
  const ifValid = (next) => () => (error ? setTried(true) : next());
  const field = (name) => ({ value: entry[name], error: errorUnder(errors, name), onChange: (value) => onChange({ ...entry, [name]: value }) });
  const abandoned = isNew && blank;
  const done = abandoned ? onRemove : ifValid(onClose);

  function typeOrSplit(typed) {
    const lines = linesOf(typed);
    if (lines.length > 1) splits.into(lines);
    else onChange({ ...entry, [splits.name]: typed.replace(/\s*\n\s*/g, ' ') });
  }
  // A browser submits a field that wraps only with `blurOnSubmit`.
  const line = (name) => ({
    ...field(name),
    blurOnSubmit: true,
    enterKeyHint: 'done',
    onSubmitEditing: done,
    ...(name === splits?.name && { onChangeText: typeOrSplit }),
  });

  const footer = (
    <Inline>
      {isNew ? (
        onAnother && <Button kind="secondary" label="Add another" style={{ flex: 1 }} onPress={ifValid(onAnother)} />
      ) : (
        <Button kind="dangerText" label={removeLabel} style={{ flex: 1 }} onPress={onRemove} />
      )}
      <Button label="Done" style={{ flex: 1 }} onPress={done} />
    </Inline>
  );
  return (
    <Sheet title={title} footer={footer} onClose={abandoned ? onRemove : onClose}>
      {children(field, line)}
    </Sheet>
  );
}
