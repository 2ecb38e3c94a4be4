import { useState } from 'react';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useCaseList } from '../../queries/cases';

const SHOWN = 20;

/** Finds a case that can take files: the list leaves out those that are archived. */
export default function CaseChooser({ title, exceptId, onChoose, onClose }) {
  const [q, setQ] = useState('');
  const { query } = useCaseList({ q, sort: 'updated' });
  const cases = query.data?.filter(({ id }) => id !== exceptId).slice(0, SHOWN) ?? [];
  const choose = (caseRecord) => {
    onClose();
    onChoose(caseRecord);
  };

  return (
    <Sheet title={title} gap={10} onClose={onClose}>
      <SearchField label="Search cases" onSearch={setQ} />
      <QueryState query={query}>
        {cases.map((caseRecord) => (
          <Row key={caseRecord.id} title={caseRecord.title} subtitle={caseRecord.refCode} onPress={() => choose(caseRecord)} />
        ))}
        {cases.length === 0 && <Text tone="muted">{q ? 'No case matches.' : 'There is no other case. Create one, then come back here.'}</Text>}
      </QueryState>
    </Sheet>
  );
}
