import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { MEDIA_FIELDS } from '@teamcase/domain/media';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useUploadQueue } from '../../queries/uploads';

const { label, limit, schema } = MEDIA_FIELDS.caption;

/** Needs no connection: the caption travels with its file. Closing the sheet or leaving the app keeps what was typed. */
export default function QueuedCaptionSheet({ upload, onClose }) {
  const queue = useUploadQueue();
  const earlier = upload.edits?.caption ?? null;
  const [text, setText] = useState(earlier);
  const [error, setError] = useState(null);
  const kept = useRef(earlier);

  /** Resolves why the text could not be kept, if it could not. */
  async function keep() {
    const { data: caption, error: invalid } = schema.safeParse(text);
    if (invalid) return invalid.issues[0].message;
    try {
      if (caption !== kept.current) await queue.edit({ ...upload, edits: { ...upload.edits, caption: kept.current } }, { caption });
      kept.current = caption;
      return null;
    } catch {
      return 'There is no room on this device to keep the caption.';
    }
  }

  const save = () => keep().then((problem) => (problem ? setError(problem) : onClose()));
  const keepOnLeaving = useEffectEvent((state) => state !== 'active' && keep());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => keepOnLeaving(state));
    return () => subscription.remove();
  }, []);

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
