import { INTERNAL_REASONS } from '@teamcase/domain/clientView';
import { can } from '@teamcase/domain/permissions';
import SwitchField from '../../components/SwitchField';
import { useWhyInternal } from '../../queries/clientView';
import { useMember } from '../../queries/session';
import { ONLY_SHARERS } from './useMarks';

/** The mark of a task or file. `record` is the one that is stored, if there is one. */
export default function InternalSwitch({ caseRecord, record, hint, disabled, ...field }) {
  const heldBy = useWhyInternal(caseRecord.id)({ ...record, internal: false });
  const isFixed = !can(useMember(), 'shareCase', caseRecord) && !!record?.internal && !record.upload;
  const effect =
    heldBy && !field.value ? `${INTERNAL_REASONS[heldBy]}, even while this is off.` : 'Kept from share links, and from reports and ZIPs for clients.';
  return <SwitchField {...field} label="Internal" hint={isFixed ? ONLY_SHARERS : (hint ?? effect)} disabled={disabled || isFixed} />;
}
