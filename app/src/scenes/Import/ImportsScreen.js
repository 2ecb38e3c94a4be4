import { mdiFileTableOutline, mdiTableArrowUp } from '@mdi/js';
import { IMPORT_LIMITS } from '@teamcase/domain/imports';
import { Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import SaveButton from '../../components/SaveButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { useChooseSheet, useImports } from '../../queries/imports';
import { formatDate, formatNumber } from '../../utils/format';
import { useGoBack } from '../../utils/useGoBack';
import { describeImport } from './wording';

export default function ImportsScreen({ navigation }) {
  const { data: earlier = [], error: listError } = useImports();
  const { mutate: choose, share, error } = useChooseSheet();
  const open = (record) => record && navigation.navigate('Import', { importId: record.id });
  const sending = share !== null;

  return (
    <Screen title="Import cases" onBack={useGoBack()}>
      <ScrollBody gap={28}>
        <Stack gap={16}>
          <Text variant="large">Each row of your spreadsheet becomes a case. You check the columns and see a preview before anything is added.</Text>
          <SaveButton
            online={useOnline()}
            label="Choose a file"
            icon={mdiTableArrowUp}
            loading={sending}
            onPress={() => choose(undefined, { onSuccess: open })}
          />
          {sending && <ProgressBar label="Sending the file" value={share} />}
          {!!(error ?? listError) && <Notice tone="danger">{(error ?? listError).message}</Notice>}
          <Text tone="muted">{`CSV or Excel, with a row of headings. Up to ${formatNumber(IMPORT_LIMITS.rows)} rows and ${IMPORT_LIMITS.bytes / 2 ** 20} MB.`}</Text>
        </Stack>
        {earlier.length > 0 && (
          <Section title="Earlier imports">
            {earlier.map((record) => (
              <Row
                key={record.id}
                icon={mdiFileTableOutline}
                title={record.fileName}
                subtitle={`${formatDate(record.createdAt)} · ${describeImport(record)}`}
                onPress={() => open(record)}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
