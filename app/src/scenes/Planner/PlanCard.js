import { memo, useContext, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { isOverdue } from '@teamcase/domain/dates';
import Text from '../../components/Text';
import { sizes } from '../../utils/theme';
import { Planning } from './usePlanning';

const LIFT_AFTER_MS = 300;

function flagOf(task, today) {
  if (task.unsent && task.unsent !== 'sending') return { word: 'Not saved', tone: 'danger' };
  if (isOverdue(task, today)) return { word: 'Overdue', tone: 'danger' };
  return task.urgent ? { word: 'Urgent', tone: 'warning' } : { tone: 'primary' };
}

// Hundreds are on screen at once, so they are plain Pressables with styles from a sheet.
const cardStyle = (look) => (state) => [styles.card, look, (state.pressed || state.hovered) && styles.touched];

/** A task on the desk's planner. `detail` says what its place does not: who has it, or when it is due. */
function PlanCard({ task, today, detail }) {
  const { colors } = useTheme();
  const { mayMove, choose, nudge, dragging, focusing } = useContext(Planning);
  const control = useRef(null);
  useEffect(() => {
    if (focusing.taskId !== task.id || detail) return;
    focusing.taskId = null;
    control.current.focus();
  });
  const { word, tone } = flagOf(task, today);
  const movable = mayMove(task);
  return (
    <View {...(movable && dragging.cardProps(task))}>
      <Pressable
        ref={control}
        role="button"
        delayLongPress={LIFT_AFTER_MS}
        onPress={() => choose(task)}
        onLongPress={movable ? dragging.lift : undefined}
        onKeyDown={movable ? (event) => nudge(task, event) : undefined}
        style={cardStyle({ backgroundColor: colors[`${tone}Soft`] })}>
        <Text variant="caption" bold numberOfLines={2}>
          {task.title}
        </Text>
        <Text variant="caption" tone={word ? tone : 'muted'} numberOfLines={1}>
          {word ? `${word} · ${task.case.refCode}` : `${task.case.refCode} ${task.case.title}`}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Pressable>
    </View>
  );
}

export default memo(PlanCard);

/** Work that a schedule will add. */
export function ComingCard({ work }) {
  const { colors } = useTheme();
  const { showSchedule } = useContext(Planning);
  return (
    <Pressable role="button" onPress={() => showSchedule(work)} style={cardStyle([styles.coming, { borderColor: colors.outline }])}>
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {work.title}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        Not created yet
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: sizes.touch, justifyContent: 'center', paddingVertical: 6, paddingHorizontal: 8, borderRadius: 8, userSelect: 'none' },
  coming: { borderWidth: 1, borderStyle: 'dashed' },
  touched: { filter: 'brightness(0.94)' },
});
