import { useState } from 'react';
import { mdiDownloadOutline, mdiTrayArrowDown } from '@mdi/js';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useCsv } from '../../queries/handover';
import DownloadControl from './DownloadControl';

const CONTENTS = {
  cases: 'Every case that matches the present search and filters, newest first, in a file that opens in a spreadsheet.',
  tasks: 'Every open task in this list, soonest first, in a file that opens in a spreadsheet.',
};

/** For a list's header. `kind` is 'cases' or 'tasks', and `filters` are those of the list. */
export default function ExportButton({ kind, filters }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={mdiTrayArrowDown} label={`Export ${kind}`} tone="onBand" onPress={() => setOpen(true)} />
      {open && <ExportSheet kind={kind} filters={filters} onClose={() => setOpen(false)} />}
    </>
  );
}

function ExportSheet({ kind, filters, onClose }) {
  const csv = useCsv(kind, filters);
  const footer = <DownloadControl download={csv} label="Download CSV" icon={mdiDownloadOutline} onDone={onClose} />;
  return (
    <Sheet title={`Export ${kind}`} footer={footer} onClose={onClose}>
      <Text variant="large">{CONTENTS[kind]}</Text>
    </Sheet>
  );
}
