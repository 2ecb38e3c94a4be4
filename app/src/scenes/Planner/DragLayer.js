import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import Text from '../../components/Text';
import { useStore } from '../../queries/useStore';
import { radii } from '../../utils/theme';

/** The card under the pointer, and an outline where it would land. */
export default function DragLayer({ dragging }) {
  const { colors } = useTheme();
  const task = useStore(dragging.lifted);
  const aim = useStore(dragging.aim);
  if (!task) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {aim && (
        <View
          testID="drop-outline"
          style={[styles.outline, { left: aim.x, top: aim.y, width: aim.box.width, height: aim.box.height, borderColor: colors.primary }]}
        />
      )}
      <Animated.View style={[styles.card, { backgroundColor: colors.primary, transform: dragging.position.getTranslateTransform() }]}>
        <Text variant="caption" bold tone="onPrimary" numberOfLines={2}>
          {task.title}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  outline: { position: 'absolute', borderWidth: 2, borderRadius: radii.input },
  card: { position: 'absolute', left: -24, top: -20, width: 140, padding: 8, borderRadius: 8 },
});
