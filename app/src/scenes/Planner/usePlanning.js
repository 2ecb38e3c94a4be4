import { createContext, useMemo, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { can } from '@teamcase/domain/permissions';
import { useMember } from '../../queries/session';
import { differing, pick } from '../../services/outbox/edits';
import { useChangeTask } from '../Tasks/useChangeTask';
import AddTaskSheet from './AddTaskSheet';
import MoveSheet from './MoveSheet';

/** What the desk's cards and cells can do: the `actions` of `usePlanning`, with `dragging`, `nudge` and `focusing`. */
export const Planning = createContext(null);

/** Moving and adding tasks, for the desk and the phone alike. The `actions` never change, so no card is drawn again for them. */
export function usePlanning(days) {
  const member = useMember();
  const navigation = useNavigation();
  const change = useChangeTask();
  const [sheet, setSheet] = useState({});

  const actions = useMemo(() => {
    const mayMove = (task) => can(member, 'editTask', task.case, task);
    const open = ({ caseId, id }) => navigation.navigate('Task', { caseId, taskId: id });
    return {
      mayMove,
      open,
      // Only what differs is sent, so a colleague's change to the other field stands.
      move: (task, place) => change(task, pick(place, differing(place, task)), 'Moved'),
      choose: (task) => (mayMove(task) ? setSheet({ task }) : open(task)),
      add: (place) => setSheet({ place }),
      showSchedule: ({ scheduleId }) => navigation.navigate('Schedule', { scheduleId }),
      showPerson: (assignee) => navigation.navigate('TeamTasks', { assignee }),
    };
  }, [member, navigation, change]);

  const onClose = () => setSheet({});
  const sheets = (
    <>
      {sheet.task && <MoveSheet task={sheet.task} days={days} onMove={actions.move} onOpen={actions.open} onClose={onClose} />}
      {sheet.place && <AddTaskSheet place={sheet.place} onClose={onClose} />}
    </>
  );
  return { actions, sheets };
}
