import { mdiCheckboxMarkedCircleOutline, mdiDotsHorizontal, mdiEyeOutline, mdiPin } from '@mdi/js';
import styled from 'styled-components/native';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { formatWritten } from '../../utils/format';
import { radii, sizes } from '../../utils/theme';
import UnsentMark from '../Unsent/UnsentMark';
import NoteText from './NoteText';

/** `editor` is whoever else last rewrote it, and `task` the task that it is on, where that needs saying. `sought` marks it out. */
export default function NoteBubble({ note, author, editor, task, sought, onOpenTask, onMore }) {
  const { pinned, shared, createdAt, writtenAt, editedAt, unsent } = note;
  return (
    <Bubble role="article" aria-label={`Note by ${author}`} aria-current={sought} $pinned={pinned} $sought={sought}>
      <Inline gap={10} style={{ minHeight: sizes.touch }}>
        <Avatar name={author} size={32} />
        <Stack grow gap={0}>
          <Text bold>{author}</Text>
          <Text variant="caption" tone="muted">
            {formatWritten(writtenAt, createdAt)}
            {!!editedAt && (editor ? ` · edited by ${editor}` : ' · edited')}
          </Text>
        </Stack>
        {unsent && <UnsentMark state={unsent} queues />}
        {pinned && <Badge label="Pinned" icon={mdiPin} tone="warning" />}
        {onMore && <IconButton icon={mdiDotsHorizontal} tone="muted" label="Note actions" style={{ marginRight: -10 }} onPress={onMore} />}
      </Inline>
      <NoteText note={note} variant="large" />
      {shared && (
        <Inline style={{ marginTop: 4 }}>
          <Badge label="On shared pages" icon={mdiEyeOutline} tone="info" />
        </Inline>
      )}
      {task && (
        <TaskLink role="link" label={`On the task ${task.title}`} onPress={onOpenTask}>
          <Icon path={mdiCheckboxMarkedCircleOutline} size={18} tone="primary" />
          <Text bold tone="primary" numberOfLines={1} style={{ flexShrink: 1 }}>
            {task.title}
          </Text>
        </TaskLink>
      )}
    </Bubble>
  );
}

const Bubble = styled.View`
  gap: 4px;
  padding: 8px 14px 14px;
  border-radius: ${radii.card}px;
  border-top-left-radius: 4px;
  background-color: ${({ theme, $pinned }) => theme.colors[$pinned ? 'warningSoft' : 'card']};
  ${({ theme, $sought }) => $sought && `border: 2px solid ${theme.colors.primary};`}
`;

const TaskLink = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  gap: 6px;
  max-width: 100%;
  margin: -6px -6px -12px;
  padding: 0 6px;
  border-radius: ${radii.input}px;
`;
