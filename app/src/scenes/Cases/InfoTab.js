import { mdiAccountOutline, mdiArchiveOutline, mdiFormatTitle, mdiMapMarkerOutline, mdiPound } from '@mdi/js';
import { CASE_FIELD_LABELS as labels, caseErrors, isArchived } from '@teamcase/domain/cases';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import { useMemberName } from '../../queries/members';
import { formatDateTime } from '../../utils/format';
import ChecklistSummary from '../Checklists/ChecklistSummary';
import NotesSection from '../Notes/NotesSection';
import PinnedNote from '../Notes/PinnedNote';
import SeriesLink from '../Schedules/SeriesLink';
import EarlierAtSite from '../Sites/EarlierAtSite';
import ActivityLog from './ActivityLog';
import Detail from './Detail';
import LinkedText from './LinkedText';

// About what two lines of a phone's header hold.
const LONG_TITLE = 40;

export default function InfoTab({ caseRecord, commands: { edit, status, restore, archive, remove } }) {
  const nameOf = useMemberName();
  const { title, description, locationText, externalRef, ownerMemberId, createdBy, createdAt, updatedAt } = caseRecord;
  return (
    <ScrollBody gap={28}>
      <Stack gap={16}>
        {isArchived(caseRecord) && (
          <Notice tone="muted" icon={mdiArchiveOutline}>
            {caseErrors.caseArchived().message}
          </Notice>
        )}
        <PinnedNote caseRecord={caseRecord} />
        {!!description && <LinkedText variant="large">{description}</LinkedText>}
        <Card style={{ gap: 12 }}>
          <Detail icon={mdiFormatTitle} label={labels.title} value={title.length > LONG_TITLE && title} />
          <Detail icon={mdiMapMarkerOutline} label={labels.locationText} value={locationText} />
          <Detail icon={mdiPound} label={labels.externalRef} value={externalRef} />
          <Detail icon={mdiAccountOutline} label={labels.ownerMemberId} value={nameOf(ownerMemberId)} />
          <Text variant="caption" tone="muted">
            {`Created ${formatDateTime(createdAt)} by ${nameOf(createdBy)} · Updated ${formatDateTime(updatedAt)}`}
          </Text>
        </Card>
        {!!caseRecord.scheduleId && <SeriesLink caseRecord={caseRecord} />}
        <Commands commands={[edit, status, restore]} />
      </Stack>
      <ChecklistSummary caseRecord={caseRecord} />
      <NotesSection caseRecord={caseRecord} />
      <EarlierAtSite caseRecord={caseRecord} />
      <ActivityLog caseId={caseRecord.id} />
      <Commands commands={[archive, remove]} />
    </ScrollBody>
  );
}

function Commands({ commands }) {
  const offered = commands.filter(Boolean);
  if (offered.length === 0) return null;
  return (
    <Inline wrap style={{ rowGap: 4 }}>
      {offered.map(({ danger, ...command }) => (
        <Button key={command.label} compact kind={danger ? 'dangerSecondary' : 'secondary'} style={{ flexGrow: 1, flexBasis: 150 }} {...command} />
      ))}
    </Inline>
  );
}
