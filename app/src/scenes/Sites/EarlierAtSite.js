import { useNavigation } from '@react-navigation/native';
import { mdiAlertCircle, mdiPin } from '@mdi/js';
import { noteText } from '@teamcase/domain/mentions';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { Inline } from '../../components/Layout';
import Section from '../../components/Section';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useMemberName } from '../../queries/members';
import { useSiteHistory } from '../../queries/sites';
import { formatCount, formatDate } from '../../utils/format';
import { caseStatusLook } from '../Cases/caseStatus';

/** Nothing at all, for a case that is the first at its location. */
export default function EarlierAtSite({ caseRecord }) {
  const { data: cases } = useSiteHistory(caseRecord);
  if (!caseRecord.locationText || !cases?.length) return null;
  return (
    <Section title="Earlier at this site">
      {cases.map((earlier) => (
        <EarlierCase key={earlier.id} {...earlier} />
      ))}
    </Section>
  );
}

function EarlierCase({ id, refCode, title, status, createdAt, findingCount, findings, pinnedNote }) {
  const navigation = useNavigation();
  const nameOf = useMemberName();
  return (
    <Card heavy onPress={() => navigation.navigate('CaseDetail', { caseId: id })} style={{ gap: 4, paddingVertical: 10 }}>
      <Inline wrap gap={6}>
        <Text bold tone="primary">
          {refCode}
        </Text>
        <Text tone="muted" style={{ flexGrow: 1 }}>
          {formatDate(createdAt)}
        </Text>
        <Badge {...caseStatusLook(status)} />
      </Inline>
      <Text bold numberOfLines={2}>
        {title}
      </Text>
      {findings.map(({ label, answer, remark }, index) => (
        <Line key={index} icon={mdiAlertCircle} tone="danger" text={`${label}: ${answer}${remark && `. ${remark}`}`} />
      ))}
      {findingCount > findings.length && <Text tone="muted">and {formatCount(findingCount - findings.length, 'more finding')}</Text>}
      {pinnedNote && <Line icon={mdiPin} tone="muted" text={noteText(pinnedNote, (memberId) => nameOf(memberId) || undefined)} />}
    </Card>
  );
}

function Line({ icon, tone, text }) {
  return (
    <Inline gap={6} style={{ alignItems: 'flex-start' }}>
      <Icon path={icon} size={20} tone={tone} />
      <Text style={{ flex: 1 }}>{text}</Text>
    </Inline>
  );
}
