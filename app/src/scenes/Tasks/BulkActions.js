import { useState } from 'react';
import { mdiAccountArrowRightOutline, mdiCheck } from '@mdi/js';
import { MAX_TASKS_PER_BULK_CHANGE } from '@teamcase/domain/tasks';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { Inline } from '../../components/Layout';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { formatCount } from '../../utils/format';
import BulkPlanDialog from './BulkPlanDialog';

/** The bar under a list with selected tasks. `selection` comes from `useSelection`. */
export default function BulkActions({ selection: { selected, working, change, clear } }) {
  const online = useOnline();
  const [dialog, setDialog] = useState(null);
  const counted = formatCount(selected.length, 'task');

  const obstacle =
    (!online && 'Changing tasks needs a connection') ||
    (selected.length > MAX_TASKS_PER_BULK_CHANGE && `Select at most ${MAX_TASKS_PER_BULK_CHANGE} at once`);
  const action = (label, icon, name, style) => (
    <Button kind="secondary" compact label={label} icon={icon} disabled={working || !!obstacle} onPress={() => setDialog(name)} style={style} />
  );
  const onClose = () => setDialog(null);
  return (
    <>
      <Inline style={{ marginTop: -10, marginBottom: -8 }}>
        <Text role="status" bold style={{ flex: 1 }}>
          {obstacle || `${counted} selected`}
        </Text>
        {working && <Spinner label="Changing tasks" />}
        <Button kind="text" compact label="Clear" onPress={clear} style={{ marginRight: -8 }} />
      </Inline>
      <Inline style={{ alignItems: 'stretch' }}>
        {action('Reassign or move', mdiAccountArrowRightOutline, 'plan', { flex: 1 })}
        {action('Complete', mdiCheck, 'complete')}
      </Inline>
      {dialog === 'plan' && <BulkPlanDialog tasks={selected} onChoose={(values) => void change(values, 'changed')} onClose={onClose} />}
      {dialog === 'complete' && (
        <ConfirmDialog
          title={`Complete ${counted}?`}
          message="Each is marked done in your name."
          confirmLabel="Mark as done"
          onConfirm={() => void change({ status: 'done' }, 'completed')}
          onClose={onClose}
        />
      )}
    </>
  );
}
