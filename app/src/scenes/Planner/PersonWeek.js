import { memo, useContext, useDeferredValue } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { mdiPlus } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { hasPointer } from '../../platform/deskInput';
import { formatNumber } from '../../utils/format';
import { radii, sizes } from '../../utils/theme';
import { formatDay } from './dayText';
import PlanCard, { ComingCard } from './PlanCard';
import { sameCell, sameProps } from './sameness';
import { useDropTarget } from './useDragging';
import { Planning } from './usePlanning';

export const NAME_WIDTH = 140;
const CARDS_SHOWN = 3;
const USUAL_HEIGHTS = { name: 57, card: 52, foot: 33 };
const MOUSE_TARGET = 28;
// See page.css.
const flat = { flat: '' };

const overflows = (cards) => cards > CARDS_SHOWN + 1;

/** A moved card takes the last place. As one more it would push down every row below. */
function firstOf(cards, movedId) {
  const moved = cards.slice(CARDS_SHOWN).find(({ id }) => id === movedId);
  return moved ? [...cards.slice(0, CARDS_SHOWN - 1), moved] : cards.slice(0, CARDS_SHOWN);
}

function likelyHeight(cells) {
  const cards = Math.max(...cells.map(({ tasks, coming }) => tasks.length + coming.length));
  return Math.max(USUAL_HEIGHTS.name, (overflows(cards) ? CARDS_SHOWN : cards) * USUAL_HEIGHTS.card + USUAL_HEIGHTS.foot);
}

/** One person's row. `movedId` is a task of theirs that must be in view, however full its day is. */
function PersonWeek({ id, memberId, name, cells, open, overdue, today, expanded, movedId, onExpand }) {
  const { colors } = useTheme();
  // A list draws its first rows without a break. Empty ones are quick, and the cards then follow without blocking input.
  if (!useDeferredValue(true, false)) return <View style={{ height: likelyHeight(cells) }} />;
  return (
    <View dataSet={flat} style={[styles.row, { borderColor: colors.line }]}>
      <Name id={id} name={name} open={open} overdue={overdue} />
      {cells.map((cell, index) => (
        <Day
          key={index}
          {...{ id, memberId, name, cell, today, expanded, onExpand }}
          movedId={cell.tasks.some((task) => task.id === movedId) ? movedId : undefined}
        />
      ))}
    </View>
  );
}

const Name = memo(function Name({ id, name, open, overdue }) {
  const { showPerson } = useContext(Planning);
  return (
    <View style={styles.name}>
      <Touchable onPress={() => showPerson(id)} style={styles.person}>
        <Text bold numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {open > 0 ? `${formatNumber(open)} open` : 'No open tasks'}
          {overdue > 0 && <Text variant="caption" tone="danger">{` · ${formatNumber(overdue)} overdue`}</Text>}
        </Text>
      </Touchable>
    </View>
  );
});

const Day = memo(
  function Day({ id, memberId, name, cell: { dueDate, tasks, coming }, today, expanded, movedId, onExpand }) {
    const { colors } = useTheme();
    const { dragging, add } = useContext(Planning);
    const place = { assigneeMemberId: memberId, dueDate };
    const target = useDropTarget(dragging, place, true);
    const label = `${name}, ${formatDay(dueDate)}`;
    const all = [...tasks, ...coming];
    const isFull = overflows(all.length);
    const shown = isFull && !expanded ? firstOf(all, movedId) : all;
    return (
      <View
        {...target}
        role="group"
        aria-label={label}
        style={[styles.day, { borderColor: colors.line }, dueDate === today && { backgroundColor: colors.card }]}>
        {shown.map((card) => (card.scheduleId ? <ComingCard key={card.id} work={card} /> : <PlanCard key={card.id} task={card} today={today} />))}
        <View style={styles.foot}>
          {isFull && (
            <Pressable role="button" aria-expanded={expanded} onPress={() => onExpand(id)} style={styles.more}>
              <Text variant="caption" bold tone="primary">
                {expanded ? 'Fewer' : `${all.length - shown.length} more`}
              </Text>
            </Pressable>
          )}
          <Pressable role="button" aria-label={`Add a task for ${label}`} onPress={() => add(place)} style={styles.add}>
            {({ hovered, focused, pressed }) => (hovered || focused || pressed || !hasPointer) && <Icon path={mdiPlus} size={20} tone="muted" />}
          </Pressable>
        </View>
      </View>
    );
  },
  sameProps({ cell: sameCell })
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  name: { width: NAME_WIDTH, paddingVertical: 4, paddingRight: 4 },
  person: { paddingHorizontal: 8, marginLeft: -8, borderRadius: radii.input },
  day: { flex: 1, minWidth: 0, gap: 4, paddingTop: 4, paddingHorizontal: 4, borderLeftWidth: 1 },
  foot: { flexGrow: 1, flexDirection: 'row', minHeight: hasPointer ? MOUSE_TARGET : sizes.touch, marginTop: -4, userSelect: 'none' },
  more: { justifyContent: 'center', minWidth: sizes.touch, paddingLeft: 8 },
  add: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default memo(PersonWeek, sameProps({ cells: (before, after) => after.every((cell, index) => sameCell(before[index], cell)) }));
