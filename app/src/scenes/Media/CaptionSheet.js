import { MEDIA_LIMITS } from '@teamcase/domain/media';
import TextField from '../../components/TextField';
import { captionMedia } from '../../services/outbox/kinds/media';
import { useForm } from '../Forms/useForm';
import SheetForm from './SheetForm';

export default function CaptionSheet({ item, onClose }) {
  const form = useForm({
    write: captionMedia,
    input: { subject: item.fileName },
    defaults: { caption: '' },
    record: item,
    onSaved: onClose,
  });
  return (
    <SheetForm form={form} title={item.caption ? 'Rename caption' : 'Add a caption'} onClose={onClose}>
      <TextField label="Caption" multiline autoFocus limit={MEDIA_LIMITS.caption} hint="Case search finds these words." {...form.field('caption')} />
    </SheetForm>
  );
}
