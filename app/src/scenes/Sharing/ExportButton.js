import { useState } from 'react';
import { mdiFileDelimitedOutline, mdiFileTableOutline, mdiTrayArrowDown } from '@mdi/js';
import IconButton from '../../components/IconButton';
import Menu from '../../components/Menu';
import { useToast } from '../../components/Toast';
import { useOnline } from '../../queries/connection';
import { useListExport } from '../../queries/handover';
import { mayRetry } from '../../utils/mayRetry';

const CONTENTS = { cases: 'Every case that matches the search and filters', tasks: 'Every task in this list' };

/** For a list's header. `kind` is 'cases' or 'tasks', and `filters` are those of the list. */
export default function ExportButton({ kind, filters }) {
  const [open, setOpen] = useState(false);
  const file = useListExport(kind);
  const online = useOnline();
  const toast = useToast();

  function start(format, more) {
    toast(`Exporting the ${kind}…`);
    file.mutateAsync({ format, filters: { ...filters, ...more } }).catch((error) => {
      const again = mayRetry(error) ? { label: 'Try again', onPress: () => start(format, more) } : undefined;
      if (error.code !== 'cancelled') toast(`The ${kind} were not exported. ${error.message}`, again);
    });
  }

  const isOfOpenTasks = kind === 'tasks' && !filters.dated;
  const items = [
    { label: 'Download spreadsheet', icon: mdiFileTableOutline, description: `${CONTENTS[kind]}, as XLSX`, onPress: () => start('xlsx') },
    isOfOpenTasks && {
      label: 'Download with finished tasks',
      icon: mdiFileTableOutline,
      description: 'The same, and those that are done or cancelled',
      onPress: () => start('xlsx', { finished: true }),
    },
    { label: 'Download CSV', icon: mdiFileDelimitedOutline, description: 'For other programs', onPress: () => start('csv') },
  ]
    .filter(Boolean)
    .map((item) => (online ? item : { ...item, description: 'Needs a connection', disabled: true }));
  return (
    <>
      <IconButton icon={mdiTrayArrowDown} label={`Export ${kind}`} tone="onBand" disabled={file.isPending} onPress={() => setOpen(true)} />
      <Menu visible={open} title={`Export ${kind}`} items={items} onClose={() => setOpen(false)} />
    </>
  );
}
