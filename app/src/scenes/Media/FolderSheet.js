import { isSameFolderName, MEDIA_LIMITS } from '@teamcase/domain/media';
import Chip from '../../components/Chip';
import { Inline } from '../../components/Layout';
import TextField from '../../components/TextField';
import { useFolders } from '../../queries/media';
import { createFolder, renameFolder } from '../../services/outbox/kinds/media';
import { useForm } from '../Forms/useForm';
import SheetForm from './SheetForm';

const COMMON_NAMES = ['Before', 'After', 'Permits'];

/** Renames `folder`, or without one creates a folder. */
export default function FolderSheet({ caseId, folder, onSaved, onClose }) {
  const { data: folders = [] } = useFolders(caseId);
  const title = folder ? 'Rename folder' : 'New folder';
  const form = useForm({
    write: folder ? renameFolder : createFolder,
    input: { caseId, slot: folder ? undefined : caseId },
    defaults: { name: '' },
    record: folder,
    onSaved(saved) {
      onClose();
      onSaved?.(saved);
    },
  });
  const suggestions = folder ? [] : COMMON_NAMES.filter((name) => !folders.some((other) => isSameFolderName(other.name, name)));

  return (
    <SheetForm form={form} title={title} saveLabel={folder ? 'Rename' : 'Create folder'} onClose={onClose}>
      <TextField label="Folder name" autoFocus limit={MEDIA_LIMITS.folderName} onSubmitEditing={form.submit} {...form.field('name')} />
      {suggestions.length > 0 && (
        <Inline wrap style={{ marginTop: -8 }}>
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => form.setValue('name', name)} />
          ))}
        </Inline>
      )}
    </SheetForm>
  );
}
