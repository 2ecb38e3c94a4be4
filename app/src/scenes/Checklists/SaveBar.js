import { mdiCheckCircleOutline } from '@mdi/js';
import Button from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { formatCount } from '../../utils/format';
import { sizes } from '../../utils/theme';
import { isTroubled } from './useAnswers';

/** Progress, and beside it where my answers stand. It keeps its height, so that the list above never jumps. */
export default function SaveBar({ progress, unsaved, onSave, onReview }) {
  const entries = Object.values(unsaved);
  const count = (state) => entries.filter((entry) => entry.state === state).length;
  const troubled = entries.filter(isTroubled).length;

  function standing() {
    if (count('draft') > 0) return <Button compact label={`Save ${formatCount(count('draft'), 'answer')}`} onPress={onSave} />;
    if (troubled > 0) return <Button kind="danger" compact label={`Review ${formatCount(troubled, 'answer')}`} onPress={onReview} />;
    if (count('waiting') > 0)
      return <State tone="warning" text={`${formatCount(count('waiting'), 'answer')} queued`} detail="Sent when there is signal" />;
    if (entries.length > 0) return <State tone="muted" text="Saving…" />;
    return progress.answered > 0 && <State icon={mdiCheckCircleOutline} tone="primary" text="Answers saved" />;
  }

  return (
    <Inline gap={16} style={{ minHeight: sizes.touch }}>
      <Stack grow gap={6}>
        <Text bold>{`${progress.answered} of ${progress.total} answered`}</Text>
        <ProgressBar label="Answered" value={progress.answered / progress.total} />
      </Stack>
      <Inline grow style={{ justifyContent: 'flex-end' }}>
        {standing()}
      </Inline>
    </Inline>
  );
}

function State({ icon, tone, text, detail }) {
  return (
    <Inline role="status" gap={6} style={{ flexShrink: 1 }}>
      {icon && <Icon path={icon} size={20} tone={tone} />}
      <Stack gap={0} style={{ flexShrink: 1, alignItems: 'flex-end' }}>
        <Text bold tone={tone}>
          {text}
        </Text>
        {detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </Inline>
  );
}
