import { mdiTrayArrowDown } from '@mdi/js';
import { formatSize } from '@teamcase/domain/fileSize';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { useOrganisationZip } from '../../queries/handover';

export default function DownloadOrganisation() {
  const zip = useOrganisationZip();
  const online = useOnline();
  return (
    <Section title="Your data">
      <Text tone="muted">One ZIP with every case, task, note, checklist and file. It is not encrypted, so keep it safe.</Text>
      {zip.isPending ? (
        <Button kind="secondary" label={zip.bytes > 0 ? `Cancel (${formatSize(zip.bytes)} so far)` : 'Cancel'} onPress={zip.cancel} />
      ) : (
        <Button
          kind="secondary"
          icon={mdiTrayArrowDown}
          label={online ? 'Download everything' : 'Needs a connection'}
          disabled={!online}
          onPress={() => zip.mutate()}
        />
      )}
      {zip.isError && <Notice tone="danger">{zip.error.message}</Notice>}
    </Section>
  );
}
