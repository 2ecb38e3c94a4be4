import { useState } from 'react';
import { DRAWING_LIMITS, markText } from '@teamcase/domain/drawing';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';

/** Closing it keeps what was typed, since Undo takes that back. */
export default function MarkupTextSheet({ onAdd, onClose }) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);

  function finish() {
    const { data: text, error: invalid } = markText.safeParse(typed);
    if (invalid && typed.trim()) return setError(invalid.issues[0].message);
    if (text) onAdd(text);
    onClose();
  }

  return (
    <Sheet title="Add a text" footer={<Button label="Add" onPress={finish} />} onClose={finish}>
      <TextField label="Text" autoFocus limit={DRAWING_LIMITS.text} value={typed} error={error} onChange={setTyped} onSubmitEditing={finish} />
    </Sheet>
  );
}
