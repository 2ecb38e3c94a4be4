import { useState } from 'react';
import { mdiAccountOutline, mdiDownloadOutline, mdiFileDocumentOutline, mdiFolderZipOutline, mdiLockOutline, mdiOpenInNew } from '@mdi/js';
import { isArchived } from '@teamcase/domain/cases';
import { formatSize } from '@teamcase/domain/fileSize';
import { AUDIENCE_LABELS } from '@teamcase/domain/sharing';
import Button from '../../components/Button';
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
import { useCase } from '../../queries/cases';
import { useOnline } from '../../queries/connection';
import { useReport, useZip } from '../../queries/handover';
import { useGoBack } from '../../utils/useGoBack';
import UnsentInCase from '../Unsent/UnsentInCase';

const AUDIENCE_OPTIONS = Object.entries(AUDIENCE_LABELS).map(([value, label]) => ({ value, label }));
const AUDIENCES = {
  team: {
    notice: { tone: 'warning', icon: mdiLockOutline },
    scope: 'Internal: it holds everything, including all notes and the checklist.',
    zip: 'The report, the original files in their folders, and the data and activity log as JSON.',
  },
  client: {
    notice: { tone: 'primary', icon: mdiAccountOutline },
    scope: 'Notes and the checklist are left out unless they are marked “Show on shared pages”.',
    zip: 'The report, the files in their folders, and the data as JSON. Photos lose their location and other metadata.',
  },
};

export default function HandoverScreen({ route }) {
  const { caseId } = route.params;
  const query = useCase(caseId);
  const online = useOnline();
  const goBack = useGoBack('CaseDetail', { caseId });
  const [audience, setAudience] = useState('team');
  const report = useReport(caseId, audience);
  const zip = useZip(caseId, audience);

  // A download that went on would deliver the other audience's file.
  function choose(next) {
    if (next !== audience) zip.cancel();
    setAudience(next);
  }

  const caseRecord = query.data;
  const archived = caseRecord && isArchived(caseRecord);
  const about = AUDIENCES[audience];
  return (
    <Screen
      title="Report and export"
      subtitle={caseRecord && `${caseRecord.refCode} ${caseRecord.title}`}
      archived={archived}
      onBack={goBack}
      header={<PillTabs options={AUDIENCE_OPTIONS} value={audience} archived={archived} onChange={choose} />}>
      <QueryState query={query}>
        <ScrollBody gap={10}>
          <UnsentInCase caseId={caseId} />
          <Notice {...about.notice}>{about.scope}</Notice>
          <Format icon={mdiFileDocumentOutline} title="Report" description="A page to print or save as PDF, with tasks and captioned photos.">
            {report.error && <Notice tone="danger">{report.error.message}</Notice>}
            <SaveButton online={online} label="Open report" icon={mdiOpenInNew} loading={report.isPending} onPress={() => report.mutate()} />
          </Format>
          <Format icon={mdiFolderZipOutline} title="The whole case as a ZIP" description={about.zip}>
            {zip.error && <Notice tone="danger">{zip.error.message}</Notice>}
            <SaveButton
              online={online}
              label="Download ZIP"
              kind="secondary"
              icon={mdiDownloadOutline}
              loading={zip.isPending}
              onPress={() => zip.mutate()}
            />
            {zip.isPending && (
              <Inline spread>
                <Text tone="muted">{zip.bytes > 0 ? `${formatSize(zip.bytes)} received` : 'Downloading…'}</Text>
                <Button label="Cancel" kind="text" compact onPress={zip.cancel} />
              </Inline>
            )}
          </Format>
        </ScrollBody>
      </QueryState>
    </Screen>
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
