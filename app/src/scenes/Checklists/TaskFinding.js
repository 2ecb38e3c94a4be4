import { useNavigation } from '@react-navigation/native';
import { formatAnswer, itemsOf } from '@teamcase/domain/checklists';
import Card from '../../components/Card';
import { Inline } from '../../components/Layout';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useChecklist } from '../../queries/checklists';
import MediaStrip from '../Media/MediaStrip';
import FindingBadge from './FindingBadge';

/** On a task: the checklist item that it was raised from, as it now stands, with that item's photos. */
export default function TaskFinding({ caseRecord, itemId }) {
  const navigation = useNavigation();
  const item = itemsOf(useChecklist(caseRecord.id).data).find(({ id }) => id === itemId);
  if (!item) return null;
  return (
    <Section
      title="From the checklist"
      action={{ label: 'Open', onPress: () => navigation.navigate('Checklist', { caseId: caseRecord.id }, { pop: true }) }}>
      <Card>
        <Text variant="large" bold>
          {item.label}
        </Text>
        <Inline spread>
          <Text style={{ flexShrink: 1 }}>Answer: {formatAnswer(item) || 'none'}</Text>
          <FindingBadge item={item} />
        </Inline>
        <MediaStrip readOnly caseRecord={caseRecord} link={{ checklistItemId: itemId }} label={`Photos for ${item.label}`} />
      </Card>
    </Section>
  );
}
