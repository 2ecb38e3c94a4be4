import { mdiClipboardAlertOutline } from '@mdi/js';
import { isMissing, itemsOf } from '@teamcase/domain/checklists';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useCase } from '../../queries/cases';
import { useChecklist } from '../../queries/checklists';
import { formatCount } from '../../utils/format';

const MOST_LISTED = 8;

export default function UnansweredItems({ caseId }) {
  const { data: caseRecord } = useCase(caseId);
  const { data: checklist } = useChecklist(caseId);
  const missing = itemsOf(checklist).filter(isMissing);
  const count = checklist ? missing.length : caseRecord?.unansweredRequiredCount;
  if (!count) return null;
  return (
    <Stack>
      <Text variant="large">{formatCount(count, 'required checklist item has', 'required checklist items have')} no saved answer.</Text>
      {missing.slice(0, MOST_LISTED).map(({ id, label }) => (
        <Inline key={id} gap={10} style={{ alignItems: 'flex-start' }}>
          <Icon path={mdiClipboardAlertOutline} size={20} tone="outline" />
          <Text bold style={{ flex: 1 }}>
            {label}
          </Text>
        </Inline>
      ))}
      {missing.length > MOST_LISTED && <Text tone="muted">and {count - MOST_LISTED} more</Text>}
    </Stack>
  );
}
