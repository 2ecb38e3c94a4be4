import { mdiCheckCircleOutline, mdiCloudOffOutline } from '@mdi/js';
import Button from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useOnline } from '../../queries/connection';
import { formatCount } from '../../utils/format';
import { sizes } from '../../utils/theme';

/** Progress, and beside it where my answers stand. It keeps its height, so that the list above never jumps. */
export default function SaveBar({ progress, unsaved, sending, failure, onSave }) {
  const online = useOnline();
  const held = Object.keys(unsaved).filter((id) => !sending.includes(id));
  const troubled = held.filter((id) => unsaved[id].error || unsaved[id].conflict).length;
  const ready = held.length - troubled;

  function standing() {
    if (!online && held.length > 0)
      return <State icon={mdiCloudOffOutline} tone="warning" text={`${formatCount(held.length, 'answer')} kept here. Saving needs a connection.`} />;
    if (ready > 0) return <Button compact label={`Save ${formatCount(ready, 'answer')}`} onPress={onSave} />;
    if (troubled > 0) return <State tone="danger" text={`${formatCount(troubled, 'answer needs', 'answers need')} a look. See To do.`} />;
    if (sending.length > 0) return <State tone="muted" text="Saving…" />;
    return progress.answered > 0 && <State icon={mdiCheckCircleOutline} tone="primary" text="Answers saved" />;
  }

  return (
    <>
      {!!failure && held.length > 0 && <Notice tone="danger">{failure}</Notice>}
      <Inline gap={16} style={{ minHeight: sizes.touch }}>
        <Stack grow gap={6}>
          <Text bold>{`${progress.answered} of ${progress.total} answered`}</Text>
          <ProgressBar label="Answered" value={progress.answered / progress.total} />
        </Stack>
        <Inline grow style={{ justifyContent: 'flex-end' }}>
          {standing()}
        </Inline>
      </Inline>
    </>
  );
}

function State({ icon, tone, text }) {
  return (
    <Inline role="status" gap={6} style={{ flexShrink: 1 }}>
      {icon && <Icon path={icon} size={20} tone={tone} />}
      <Text variant={text.length > 20 ? 'caption' : 'body'} bold tone={tone} style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Inline>
  );
}
