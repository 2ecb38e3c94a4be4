import { useState } from 'react';
import { mdiDownloadOutline, mdiFileDocumentOutline, mdiFilePdfBox, mdiFolderZipOutline, mdiLockOutline, mdiOpenInNew } from '@mdi/js';
import { isArchived } from '@teamcase/domain/cases';
import { AUDIENCE_LABELS } from '@teamcase/domain/sharing';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import PillTabs from '../../components/PillTabs';
import SaveButton from '../../components/SaveButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { SHARE_LABEL } from '../../platform/opener';
import { useCase } from '../../queries/cases';
import { useClientView } from '../../queries/clientView';
import { useOnline } from '../../queries/connection';
import { usePdf, useReport, useZip } from '../../queries/handover';
import { useGoBack } from '../../utils/useGoBack';
import UnsentInCase from '../Unsent/UnsentInCase';
import ClientSummary from './ClientSummary';
import DownloadButton from './DownloadButton';

const AUDIENCE_OPTIONS = Object.entries(AUDIENCE_LABELS).map(([value, label]) => ({ value, label }));
const ZIP_CONTENTS = {
  team: 'The report, the original files in their folders, and the data and activity log as JSON.',
  client: 'The report, the files in their folders, and the data as JSON. Photos and videos lose their location and other metadata.',
};

export default function HandoverScreen({ route }) {
  const { caseId } = route.params;
  const query = useCase(caseId);
  const goBack = useGoBack('CaseDetail', { caseId });
  const [audience, setAudience] = useState('team');
  const caseRecord = query.data;
  const archived = caseRecord && isArchived(caseRecord);
  return (
    <Screen
      title="Report and export"
      subtitle={caseRecord && `${caseRecord.refCode} ${caseRecord.title}`}
      archived={archived}
      onBack={goBack}
      header={<PillTabs options={AUDIENCE_OPTIONS} value={audience} archived={archived} onChange={setAudience} />}>
      {/* The key ends a download that would deliver the other audience's file. */}
      <QueryState query={query}>{caseRecord && <Formats key={audience} caseRecord={caseRecord} audience={audience} />}</QueryState>
    </Screen>
  );
}

function Formats({ caseRecord, audience }) {
  const caseId = caseRecord.id;
  const online = useOnline();
  const view = useClientView(caseId);
  const report = useReport(caseId, audience);
  const pdf = usePdf(caseId, audience);
  const zip = useZip(caseId, audience);
  const { media } = audience === 'client' ? view.seen : view.parts;
  return (
    <ScrollBody gap={10}>
      <UnsentInCase caseId={caseId} />
      {audience === 'client' ? (
        <Card>
          <ClientSummary caseRecord={caseRecord} view={view} />
        </Card>
      ) : (
        <Notice tone="warning" icon={mdiLockOutline}>
          Internal: it holds everything, including all notes and whatever is marked internal.
        </Notice>
      )}
      <Format icon={mdiFileDocumentOutline} title="Report" description="Findings first, then the checklist, tasks, photos and signatures.">
        <DownloadButton download={pdf} media={media} label={`${SHARE_LABEL} PDF`} icon={mdiFilePdfBox} />
        {report.error && <Notice tone="danger">{report.error.message}</Notice>}
        <SaveButton
          online={online}
          label="Open as a web page"
          kind="secondary"
          icon={mdiOpenInNew}
          loading={report.isPending}
          onPress={() => report.mutate()}
        />
      </Format>
      <Format icon={mdiFolderZipOutline} title="The whole case as a ZIP" description={ZIP_CONTENTS[audience]}>
        <DownloadButton download={zip} media={media} label="Download ZIP" kind="secondary" icon={mdiDownloadOutline} />
      </Format>
    </ScrollBody>
  );
}

function Format({ icon, title, description, children }) {
  return (
    <Card style={{ gap: 14 }}>
      <Inline gap={12} style={{ alignItems: 'flex-start' }}>
        <Icon path={icon} size={28} tone="primary" />
        <Stack grow gap={2}>
          <Text role="heading" aria-level={2} variant="large" bold>
            {title}
          </Text>
          <Text tone="muted">{description}</Text>
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}
