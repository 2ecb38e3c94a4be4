import { useEffect, useRef, useState } from 'react';
import { mdiCameraOutline, mdiImageMultipleOutline, mdiPaperclip } from '@mdi/js';
import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import Menu from '../../components/Menu';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { openAppSettings, pickFiles, pickFromLibrary, takePhoto } from '../../platform/pickers';
import { useUploadQueue } from '../../queries/uploads';
import { formatCount } from '../../utils/format';

const SOURCES = [
  {
    label: 'Take a photo',
    icon: mdiCameraOutline,
    pick: takePhoto,
    denied: { title: 'Camera access is off', why: 'Team Case needs the camera to take photos for this case. It uses it only when you take one.' },
  },
  {
    label: 'Choose from photo library',
    icon: mdiImageMultipleOutline,
    pick: pickFromLibrary,
    denied: { title: 'Photo access is off', why: 'Team Case needs your photos to add the ones that you choose, with the time they were taken.' },
  },
  { label: 'Choose a file', description: 'Documents and videos up to 50 MB', icon: mdiPaperclip, pick: pickFiles },
];

const countNotAdded = (files) => `${formatCount(files.length, 'file was', 'files were')} not added`;

/**
 * `chooseSource(links)` offers the camera, the library and files; `addFiles(files, links)` takes files that are at hand.
 * `links` may name a `folderId`, `taskId` or `checklistItemId`. Render `sheets` once.
 */
export function useAddMedia(caseRecord) {
  const queue = useUploadQueue();
  const toast = useToast();
  const [menu, setMenu] = useState({ visible: false });
  const [denied, setDenied] = useState(null);
  const [refused, setRefused] = useState([]);
  const onScreen = useRef(false);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  async function addFiles(files, links) {
    const notTaken = await queue.add(files, caseRecord, links);
    if (notTaken.length === 0) return;
    if (onScreen.current) return setRefused((earlier) => [...earlier, ...notTaken]);
    // Preparing a batch takes a while, and the person has moved on.
    const [{ fileName, message }] = notTaken;
    toast(`${countNotAdded(notTaken)} to ${caseRecord.refCode}. ${fileName}: ${message}`, { label: 'OK', onPress() {} });
  }

  async function pickFrom(source) {
    try {
      const result = await source.pick();
      if (result.denied) setDenied(source.denied);
      else if (result.files.length) await addFiles(result.files, menu.links);
    } catch (error) {
      toast(error.message);
    }
  }

  const sheets = (
    <>
      <Menu
        visible={menu.visible}
        title={menu.title}
        onClose={() => setMenu({ ...menu, visible: false })}
        items={SOURCES.map((source) => ({ ...source, onPress: () => pickFrom(source) }))}
      />
      {denied && <AccessDenied {...denied} onClose={() => setDenied(null)} />}
      {refused.length > 0 && <NotAdded files={refused} onClose={() => setRefused([])} />}
    </>
  );

  return { chooseSource: (links, title = 'Add photos or files') => setMenu({ visible: true, links, title }), addFiles, sheets };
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

function NotAdded({ files, onClose }) {
  const title = countNotAdded(files);
  const messages = [...new Set(files.map(({ message }) => message))];
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="OK" onPress={onClose} />}>
      {messages.map((message) => (
        <Stack key={message} gap={2}>
          <Text variant="large" bold>
            {files.flatMap((file) => (file.message === message ? file.fileName : [])).join(', ')}
          </Text>
          <Text tone="danger">{message}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}
