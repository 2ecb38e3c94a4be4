import { createContext, memo, useContext } from 'react';
import { findingOf, formatAnswer, formatRange, isAnswered } from '@teamcase/domain/checklists';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useItemAnswer } from '../../queries/answers';
import { useMemberName } from '../../queries/members';
import { useOutbox } from '../../queries/outbox';
import { formatDateTime, formatWritten } from '../../utils/format';
import MediaStrip from '../Media/MediaStrip';
import UnsentMark from '../Unsent/UnsentMark';
import AnswerControl from './AnswerControl';
import FindingBadge from './FindingBadge';
import FindingTasks from './FindingTasks';
import { withMine } from './useAnswers';

/** The case changes with every answer. As a prop it would redraw every card each time. */
export const CaseContext = createContext(null);

/** `saved` is the item as the server has it. */
function ItemCard({ saved, queuedPhotos, sheet, readOnly, onCreateTask }) {
  const answer = useItemAnswer(saved.id);
  const { refusal } = answer ?? {};
  const item = withMine(saved, answer, queuedPhotos);
  const { id, label, type } = item;
  const finding = findingOf(item);
  const range = formatRange(item);
  return (
    <Card role="group" aria-label={label} style={{ gap: 10 }}>
      <Stack gap={2}>
        <Text variant="large" bold>
          {label}
        </Text>
        {!!range && <Text tone="muted">Allowed: {range}</Text>}
      </Stack>
      {type !== 'photo' && (
        <AnswerControl
          item={item}
          typed={answer ? answer.input.values.value : saved.value}
          error={refusal && !refusal.theirs ? refusal.message : undefined}
          sheet={sheet}
          readOnly={readOnly}
        />
      )}
      {refusal?.theirs && <Conflict saved={saved} answer={answer} />}
      {/* The list reuses this card for other items, which must not inherit an open picker. */}
      {(type === 'photo' || finding || item.photoCount > 0) && <FollowUp key={id} item={item} readOnly={readOnly} onCreateTask={onCreateTask} />}
      <Inline spread style={{ minHeight: 24 }}>
        <Standing saved={saved} item={item} answer={answer} />
        <FindingBadge item={item} />
      </Inline>
    </Card>
  );
}

/** Photos and tasks. Until there is a photo, its button shares a line with "Create task". */
function FollowUp({ item, readOnly, onCreateTask }) {
  const caseRecord = useContext(CaseContext);
  return (
    <Inline wrap gap={10}>
      <Stack style={item.photoCount > 0 && { width: '100%' }}>
        <MediaStrip caseRecord={caseRecord} link={{ checklistItemId: item.id }} label={`Photos for ${item.label}`} readOnly={readOnly} />
      </Stack>
      {!!findingOf(item) && <FindingTasks caseId={caseRecord.id} itemId={item.id} onCreate={readOnly ? undefined : onCreateTask} />}
    </Inline>
  );
}

function Standing({ saved, item, answer }) {
  const nameOf = useMemberName();
  const caption = (text) => (
    <Text variant="caption" tone="muted" style={{ flexShrink: 1 }}>
      {text}
    </Text>
  );
  if (answer?.state === 'sending') return caption('Saving…');
  if (answer || (isAnswered(item) && !isAnswered(saved))) return <UnsentMark state={answer?.state ?? 'waiting'} queues />;
  if (isAnswered(saved)) return caption(`${nameOf(saved.answeredBy)} · ${formatWritten(saved.writtenAt, saved.answeredAt)}`);
  return item.required ? <Badge label="Required" tone="info" /> : caption('Optional');
}

function Conflict({ saved, answer }) {
  const outbox = useOutbox();
  // Mine goes over the answer that the person now sees, which may be newer than the one that refused it.
  const insist = () => outbox.reapply({ ...answer, refusal: { version: saved.version, theirs: { value: saved.value } } });
  const nameOf = useMemberName();
  const theirs = isAnswered(saved)
    ? `${nameOf(saved.answeredBy)} answered “${formatAnswer(saved)}” on ${formatDateTime(saved.answeredAt)}, before yours was saved.`
    : 'Someone cleared this answer before yours was saved.';
  return (
    <Stack>
      <Notice tone="danger">{theirs}</Notice>
      <Inline>
        <Button kind="secondary" compact label="Keep theirs" style={{ flex: 1 }} onPress={() => outbox.discard(answer)} />
        <Button compact label="Use mine" style={{ flex: 1 }} onPress={insist} />
      </Inline>
    </Stack>
  );
}

export default memo(ItemCard);
