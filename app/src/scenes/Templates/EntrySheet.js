import { useState } from 'react';
import { fieldErrors } from '@teamcase/domain/fields';
import Button from '../../components/Button';
import { Inline } from '../../components/Layout';
import Sheet from '../../components/Sheet';
import { errorUnder } from './listEdits';

/**
 * Edits one task, section or item. Each keystroke goes straight into the template's form, and so into its draft. `children` is a
 * function of `field(name)`, which gives a field's props. A new entry that is closed while `blank` is removed again.
 */
export default function EntrySheet({ title, schema, entry, isNew, blank, removeLabel = 'Remove', onChange, onRemove, onAnother, onClose, children }) {
  const [tried, setTried] = useState(!isNew);
  const { error } = schema.safeParse(entry);
  const errors = tried && error ? fieldErrors(error) : {};
  const ifValid = (next) => () => (error ? setTried(true) : next());
  const field = (name) => ({ value: entry[name], error: errorUnder(errors, name), onChange: (value) => onChange({ ...entry, [name]: value }) });
  const abandoned = isNew && blank;

  const footer = (
    <Inline>
      {isNew ? (
        onAnother && <Button kind="secondary" label="Add another" style={{ flex: 1 }} onPress={ifValid(onAnother)} />
      ) : (
        <Button kind="dangerText" label={removeLabel} style={{ flex: 1 }} onPress={onRemove} />
      )}
      <Button label="Done" style={{ flex: 1 }} onPress={abandoned ? onRemove : ifValid(onClose)} />
    </Inline>
  );
  return (
    <Sheet title={title} footer={footer} onClose={abandoned ? onRemove : onClose}>
      {children(field)}
    </Sheet>
  );
}
