import { useState } from 'react';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useCaseList } from '../../queries/cases';

const SHOWN = 20;

/** Finds a case that is not archived, and that `accepts` takes. It closes on a choice, unless it `staysOpen`. `children` are further choices. */
export default function CaseChooser({ title, exceptId, accepts = () => true, staysOpen, onChoose, onClose, children }) {
  const [q, setQ] = useState('');
  const { query } = useCaseList({ q, sort: 'updated' });
  const cases = query.data?.filter((found) => found.id !== exceptId && accepts(found)).slice(0, SHOWN) ?? [];
  const choose = (caseRecord) => {
    if (!staysOpen) onClose();
    onChoose(caseRecord);
  };

  return (
    <Sheet title={title} gap={10} onClose={onClose}>
      <SearchField label="Search cases" onSearch={setQ} />
      {children}
      <QueryState query={query}>
        {cases.map((caseRecord) => (
          <Row key={caseRecord.id} title={caseRecord.title} subtitle={caseRecord.refCode} onPress={() => choose(caseRecord)} />
        ))}
        {cases.length === 0 && <Text tone="muted">{q ? 'No case matches.' : 'There is no other case. Create one, then come back here.'}</Text>}
      </QueryState>
    </Sheet>
  );
}
