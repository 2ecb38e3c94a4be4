import { useState } from 'react';
import { mdiCameraOutline, mdiImageMultipleOutline, mdiPaperclip } from '@mdi/js';
import Button from '../../components/Button';
import Menu from '../../components/Menu';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { openAppSettings, pickFiles, pickFromLibrary } from '../../platform/pickers';
import { useUploadQueue } from '../../queries/uploads';
import { takePhotoFor } from '../../services/uploads/pickRecovery';

const CAMERA = {
  label: 'Take a photo',
  icon: mdiCameraOutline,
  pick: takePhotoFor,
  denied: { title: 'Camera access is off', why: 'Team Case needs the camera to take photos for this case. It uses it only when you take one.' },
};
const SOURCES = [
  CAMERA,
  { label: 'Choose from photo library', icon: mdiImageMultipleOutline, pick: pickFromLibrary },
  { label: 'Choose a file', description: 'Documents and videos up to 50 MB', icon: mdiPaperclip, pick: pickFiles },
];

/**
 * `chooseSource(links)` offers the camera, the library and files; `addFiles(files, links)` takes files that are at hand.
 * `takePhoto(links)` goes straight to the camera, and resolves whether a photo was added.
 * `links` may name a `folderId`, `taskId` or `checklistItemId`. Render `sheets` once.
 */
export function useAddMedia(caseRecord) {
  const queue = useUploadQueue();
  const toast = useToast();
  const [menu, setMenu] = useState({ visible: false });
  const [denied, setDenied] = useState(null);
  const addFiles = (files, links) => queue.add(files, caseRecord, links);

  async function pickFrom(source, links) {
    try {
      const result = await source.pick({ memberId: queue.memberId, caseRecord, links });
      if (result.denied) setDenied(source.denied);
      else if (result.files.length) return await addFiles(result.files, links);
    } catch (error) {
      toast(error.message);
    }
    return false;
  }

  const sheets = (
    <>
      <Menu
        visible={menu.visible}
        title={menu.title}
        onClose={() => setMenu({ ...menu, visible: false })}
        items={SOURCES.map((source) => ({ ...source, onPress: () => pickFrom(source, menu.links) }))}
      />
      {denied && <AccessDenied {...denied} onClose={() => setDenied(null)} />}
    </>
  );

  const chooseSource = (links, title = 'Add photos or files') => setMenu({ visible: true, links, title });
  return { chooseSource, takePhoto: (links) => pickFrom(CAMERA, links), addFiles, sheets };
}

function AccessDenied({ title, why, onClose }) {
  const openSettings = () => {
    onClose();
    openAppSettings();
  };
  const footer = (
    <>
      <Button label="Open settings" onPress={openSettings} />
      <Button label="Not now" kind="text" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text variant="large">{why}</Text>
      <Text tone="muted">You can allow it in your phone's settings. Choosing a file works without it.</Text>
    </Sheet>
  );
}
