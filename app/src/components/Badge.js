import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import Icon from '../icons/Icon';
import { radii } from '../utils/theme';
import Text from './Text';

/** A status in words, never in colour alone. `tone` is primary, info, warning, danger or muted, or amber to stand out from those. */
export default function Badge({ label, icon, tone = 'muted' }) {
  const { colors } = useTheme();
  const [ground, ink] = tone === 'amber' ? ['amber', 'onAmber'] : [`${tone}Soft`, tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
      {icon && <Icon path={icon} size={14} tone={ink} />}
      <Text variant="caption" bold tone={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 4, paddingHorizontal: 9, borderRadius: radii.pill },
});
