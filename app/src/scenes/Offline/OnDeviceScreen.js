import { useState } from 'react';
import { mdiClose, mdiCloudOffOutline } from '@mdi/js';
import { formatSize } from '@teamcase/domain/fileSize';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import List from '../../components/List';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { EmptyState } from '../../components/States';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { useCasesOnDevice } from '../../queries/savedOnDevice';
import { formatCount } from '../../utils/format';
import { useGoBack } from '../../utils/useGoBack';
import KeepCaseDialog from './KeepCaseDialog';

function describeProgress(progress, online) {
  if (progress?.failure) return progress.failure;
  if (progress?.missing === 0) return progress.bytes > 0 ? `Ready, ${formatSize(progress.bytes)}` : 'Ready, no files';
  const state = online ? 'Downloading' : 'Waiting for a connection';
  return progress ? `${state}, ${formatSize(progress.savedBytes)} of ${formatSize(progress.bytes)}` : state;
}

function describeMissing({ notSaved, isFull }, online) {
  const cases = `${formatCount(notSaved, 'open case')} of yours`;
  if (isFull) return `There is no room for ${cases}. Those changed last are saved. Keep any other on this device from its menu.`;
  return online ? `Saving ${cases}…` : `${cases} will be saved when you have a connection.`;
}

export default function OnDeviceScreen({ navigation }) {
  const onDevice = useCasesOnDevice();
  const { kept, saved, notSaved, isFull } = onDevice;
  const online = useOnline();
  const [releasing, setReleasing] = useState(null);
  const rowOf = ({ id, refCode, title }, state, style) => (
    <Row
      title={title}
      subtitle={[refCode, state].filter(Boolean).join(' · ')}
      style={style}
      onPress={() => navigation.navigate('CaseDetail', { caseId: id })}
    />
  );

  const header = (
    <Stack gap={24} style={{ marginBottom: 10 }}>
      <Section title="Kept with their files">
        {kept.length === 0 && <Text tone="muted">To open a case’s pictures and documents offline, choose Keep on this device in its menu.</Text>}
        {kept.map((record) => (
          <Inline key={record.id} gap={4}>
            {rowOf(record, describeProgress(record.progress, online), { flex: 1 })}
            <IconButton icon={mdiClose} label={`Stop keeping ${record.refCode}`} onPress={() => setReleasing(record)} />
          </Inline>
        ))}
      </Section>
      <Section title="Saved automatically">
        <Text tone="muted">Your open cases and those that you looked at last, with their text and thumbnails.</Text>
        {notSaved > 0 && <Notice tone={isFull ? 'warning' : 'muted'}>{describeMissing(onDevice, online)}</Notice>}
      </Section>
    </Stack>
  );
  return (
    <Screen title="On this device" onBack={useGoBack()}>
      <List
        data={saved}
        header={header}
        renderItem={({ item }) => rowOf(item, !item.isWhole && 'Only what you opened')}
        empty={notSaved === 0 && <EmptyState icon={mdiCloudOffOutline} title="No other cases are saved" />}
      />
      {releasing && <KeepCaseDialog caseRecord={releasing} onClose={() => setReleasing(null)} />}
    </Screen>
  );
}
