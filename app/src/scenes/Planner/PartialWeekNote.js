import { MAX_PLANNED_TASKS } from '@teamcase/domain/planner';
import Notice from '../../components/Notice';
import { formatNumber } from '../../utils/format';

export default function PartialWeekNote() {
  return (
    <Notice tone="warning">{`Only the week's first ${formatNumber(MAX_PLANNED_TASKS)} tasks are shown. Choose a name to see all of theirs.`}</Notice>
  );
}
