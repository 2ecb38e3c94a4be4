import { MEDIA_LIMITS, mediaChangesSchema } from '@teamcase/domain/media';
import TextField from '../../components/TextField';
import { useUpdateMedia } from '../../queries/mediaActions';
import { useForm } from '../Forms/useForm';
import SheetForm from './SheetForm';

export default function CaptionSheet({ item, onClose }) {
  const { id: mediaId, caseId } = item;
  const updateMedia = useUpdateMedia(caseId);
  const form = useForm({
    schema: mediaChangesSchema,
    defaults: { caption: '' },
    record: item,
    draft: {
      key: `caption/${mediaId}`,
      label: `Caption of ${item.fileName}`,
      route: { name: 'MediaViewer', params: { caseId, mediaId, open: 'caption' } },
    },
    save: ({ values }) => updateMedia.mutateAsync({ id: mediaId, caption: values.caption }),
    onSaved: onClose,
  });
  return (
    <SheetForm form={form} title={item.caption ? 'Rename caption' : 'Add a caption'} onClose={onClose}>
      <TextField label="Caption" multiline autoFocus limit={MEDIA_LIMITS.caption} hint="Case search finds these words." {...form.field('caption')} />
    </SheetForm>
  );
}
