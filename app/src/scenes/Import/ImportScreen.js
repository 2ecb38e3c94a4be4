import Screen from '../../components/Screen';
import { QueryState } from '../../components/States';
import { useImport } from '../../queries/imports';
import { useGoBack } from '../../utils/useGoBack';
import DraftSteps from './DraftSteps';
import Outcome from './Outcome';

export default function ImportScreen({ route }) {
  const query = useImport(route.params.importId);
  const record = query.data;
  const goBack = useGoBack('Imports');
  if (record?.state === 'draft') return <DraftSteps key={record.id} draft={record} onLeave={goBack} />;
  return (
    <Screen title="Import" subtitle={record?.fileName} onBack={goBack}>
      <QueryState query={query}>{record && <Outcome record={record} />}</QueryState>
    </Screen>
  );
}
