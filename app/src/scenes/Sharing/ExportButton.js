import { useState } from 'react';
import { mdiFileTableOutline, mdiTrayArrowDown } from '@mdi/js';
import IconButton from '../../components/IconButton';
import Menu from '../../components/Menu';
import { useToast } from '../../components/Toast';
import { useOnline } from '../../queries/connection';
import { useCsv } from '../../queries/handover';
import { mayRetry } from '../../utils/mayRetry';

const CONTENTS = {
  cases: 'Every case that matches the search and filters, for a spreadsheet',
  tasks: 'Every open task in this list, for a spreadsheet',
};

/** For a list's header. `kind` is 'cases' or 'tasks', and `filters` are those of the list. */
export default function ExportButton({ kind, filters }) {
  const [open, setOpen] = useState(false);
  const csv = useCsv(kind, filters);
  const online = useOnline();
  const toast = useToast();

  function start() {
    toast(`Exporting the ${kind}…`);
    csv.mutateAsync().catch((error) => {
      if (error.code !== 'cancelled')
        toast(`The ${kind} were not exported. ${error.message}`, mayRetry(error) ? { label: 'Try again', onPress: start } : undefined);
    });
  }

  const download = {
    label: 'Download CSV',
    icon: mdiFileTableOutline,
    description: online ? CONTENTS[kind] : 'Needs a connection',
    disabled: !online,
    onPress: start,
  };
  return (
    <>
      <IconButton icon={mdiTrayArrowDown} label={`Export ${kind}`} tone="onBand" disabled={csv.isPending} onPress={() => setOpen(true)} />
      <Menu visible={open} title={`Export ${kind}`} items={[download]} onClose={() => setOpen(false)} />
    </>
  );
}
