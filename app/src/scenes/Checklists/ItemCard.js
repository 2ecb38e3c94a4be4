import { createContext, memo, useContext, useState } from 'react';
import { mdiCommentPlusOutline } from '@mdi/js';
import { findingOf, formatAnswer, formatRange, isAnswered } from '@teamcase/domain/checklists';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import { useItemAnswer, useItemRemark } from '../../queries/answers';
import { useMemberName } from '../../queries/members';
import { formatDateTime, formatWritten } from '../../utils/format';
import MediaStrip from '../Media/MediaStrip';
import UnsentMark from '../Unsent/UnsentMark';
import AnswerControl from './AnswerControl';
import Conflict from './Conflict';
import FindingBadge from './FindingBadge';
import FindingTasks from './FindingTasks';
import Remark from './Remark';
import { withMine } from './useAnswers';

/** The case changes with every answer. As a prop it would redraw every card each time. */
export const CaseContext = createContext(null);

/** `saved` is the item as the server has it. Once it is `signed`, what could not be saved is not shown as if it were its own. */
function ItemCard({ saved, queuedPhotos, hasFiles, hasOpenTask, sheet, readOnly, signed, onCreateTask }) {
  const [answer, remark] = [useItemAnswer(saved.id), useItemRemark(saved.id)].map((entry) => (signed && entry?.refusal ? undefined : entry));
  // By id, since the list reuses this card for other items.
  const [unfoldedId, setUnfoldedId] = useState(null);
  const nameOf = useMemberName();
  const { refusal } = answer ?? {};
  const item = withMine(saved, answer, remark, queuedPhotos);
  const { id, label, type } = item;
  const unfold = () => setUnfoldedId(id);
  const unfolded = unfoldedId === id || !!findingOf(item) || !!item.remark || !!remark;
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
      {refusal?.theirs && (
        <Conflict
          saved={saved}
          entry={answer}
          message={
            isAnswered(saved)
              ? `${nameOf(saved.answeredBy)} answered “${formatAnswer(saved)}” on ${formatDateTime(saved.answeredAt)}, before yours was saved.`
              : 'Someone cleared this answer before yours was saved.'
          }
        />
      )}
      {/* Keyed, or another item would inherit the cursor or an open picker. */}
      {unfolded && <Remark key={`remark ${id}`} saved={saved} item={item} entry={remark} sheet={sheet} readOnly={readOnly} onFocus={unfold} />}
      {(hasFiles || hasOpenTask || !!findingOf(item) || (!readOnly && (unfolded || type === 'photo'))) && (
        <FollowUp key={id} item={item} hasFiles={hasFiles} readOnly={readOnly} onCreateTask={onCreateTask} />
      )}
      <Inline spread style={{ minHeight: 24, marginTop: 2 }}>
        <Standing saved={saved} item={item} entry={answer ?? remark} />
        <FindingBadge item={item} />
        {!unfolded && !readOnly && (
          <Button
            kind="text"
            compact
            icon={mdiCommentPlusOutline}
            label={type === 'photo' || hasFiles || hasOpenTask ? 'Remark' : 'Remark or photo'}
            style={overMargins}
            onPress={unfold}
          />
        )}
      </Inline>
    </Card>
  );
}

/** Photos and tasks. Until there is a photo, its button shares a line with "Create task". */
function FollowUp({ item, hasFiles, readOnly, onCreateTask }) {
  const caseRecord = useContext(CaseContext);
  return (
    <Inline wrap gap={10}>
      {(hasFiles || !readOnly) && (
        <Stack style={hasFiles && { width: '100%' }}>
          <MediaStrip caseRecord={caseRecord} link={{ checklistItemId: item.id }} label={`Photos for ${item.label}`} readOnly={readOnly} />
          {item.type === 'photo' && hasFiles && !isAnswered(item) && (
            <Text tone="warning">Only a photo answers this item. A PDF or other file is kept with it, but does not count.</Text>
          )}
        </Stack>
      )}
      <FindingTasks caseId={caseRecord.id} item={item} onCreate={onCreateTask} />
    </Inline>
  );
}

function Standing({ saved, item, entry }) {
  const nameOf = useMemberName();
  const caption = (text) => (
    <Text variant="caption" tone="muted" style={{ flexShrink: 1 }}>
      {text}
    </Text>
  );
  if (entry?.state === 'sending') return caption('Saving…');
  if (entry || (isAnswered(item) && !isAnswered(saved))) return <UnsentMark state={entry?.state ?? 'waiting'} queues />;
  if (isAnswered(saved)) return caption(`${nameOf(saved.answeredBy)} · ${formatWritten(saved.writtenAt, saved.answeredAt)}`);
  return item.required ? <Badge label="Required" tone="info" /> : caption('Optional');
}

// The button is as large as any, without making every card taller.
const overMargins = { marginTop: -12, marginBottom: -12, marginRight: -14 };

export default memo(ItemCard);
