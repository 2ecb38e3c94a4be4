import { useState } from 'react';
import { mdiContentCopy, mdiPause, mdiPencilOutline, mdiPlayOutline, mdiStopCircleOutline } from '@mdi/js';
import { can } from '@teamcase/domain/permissions';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { Inline } from '../../components/Layout';
import { useToast } from '../../components/Toast';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { editOf } from '../../services/outbox/edits';
import { rebaseSchedule, setScheduleState } from '../../services/outbox/kinds/schedules';
import { isSecondTap } from '../../utils/isSecondTap';
import CaseChooser from '../Media/CaseChooser';

export default function ScheduleActions({ schedule, navigation }) {
  const member = useMember();
  const outbox = useOutbox();
  const toast = useToast();
  const [dialog, setDialog] = useState(null);
  const [source, setSource] = useState(null);
  const { id, title: subject, state } = schedule;
  if (state === 'ended' || !can(member, 'editSchedule', schedule)) return null;

  const paused = state === 'paused';
  const setState = (next) => outbox.run(setScheduleState, { ...editOf(schedule, { state: next }), subject });
  const toggle = () => isSecondTap(id) || setState(paused ? 'active' : 'paused').catch(({ message }) => toast(message));
  const action = (label, icon, onPress) => (
    <Button compact kind="secondary" label={label} icon={icon} onPress={onPress} style={{ flexGrow: 1, flexBasis: 150 }} />
  );
  const onClose = () => setDialog(null);
  return (
    <Inline wrap>
      {action('Edit', mdiPencilOutline, () => navigation.navigate('ScheduleEditor', { scheduleId: id }))}
      {action('Change source', mdiContentCopy, () => setDialog('source'))}
      {action(paused ? 'Resume' : 'Pause', paused ? mdiPlayOutline : mdiPause, toggle)}
      {action('End', mdiStopCircleOutline, () => setDialog('end'))}
      {dialog === 'source' && (
        <CaseChooser
          title="Copy which case from now on?"
          accepts={(found) => can(member, 'repeatCase', found)}
          onChoose={setSource}
          onClose={onClose}
        />
      )}
      {source && (
        <ConfirmDialog
          title={`Copy ${source.refCode} from now on?`}
          message="The coming cases get its details, folders, tasks and checklist, as they stand now. Their title and owner stay."
          confirmLabel="Copy this case"
          onConfirm={() => outbox.run(rebaseSchedule, { id, subject, sourceId: source.id })}
          onClose={() => setSource(null)}
        />
      )}
      {dialog === 'end' && (
        <ConfirmDialog
          danger
          title="End this schedule?"
          message="It makes no more cases, and cannot be resumed. The cases that it has made stay."
          confirmLabel="End schedule"
          onConfirm={() => setState('ended')}
          onClose={onClose}
        />
      )}
    </Inline>
  );
}
