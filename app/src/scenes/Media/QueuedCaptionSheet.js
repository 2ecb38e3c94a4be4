import { useState } from 'react';
import { MEDIA_FIELDS } from '@teamcase/domain/media';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useUploadQueue } from '../../queries/uploads';

const { label, limit, schema } = MEDIA_FIELDS.caption;

/** Needs no connection: the caption travels with its file. Closing the sheet keeps what was typed, and only Cancel drops it. */
export default function QueuedCaptionSheet({ upload, onClose }) {
  const queue = useUploadQueue();
  const earlier = upload.edits?.caption ?? null;
  const [text, setText] = useState(earlier);
  const [error, setError] = useState(null);

  async function save() {
    const { data: caption, error: invalid } = schema.safeParse(text);
    if (invalid) return setError(invalid.issues[0].message);
    try {
      if (caption !== earlier) await queue.edit(upload, { caption });
      return onClose();
    } catch {
      return setError('There is no room on this device to keep the caption.');
    }
  }

  const footer = (
    <>
      <Button label="Save" onPress={save} />
      <Button label="Cancel" kind="text" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={earlier ? 'Rename caption' : 'Add a caption'} footer={footer} onClose={save}>
      <TextField label={label} multiline autoFocus limit={limit} hint="It is sent with the file." value={text} error={error} onChange={setText} />
    </Sheet>
  );
}
