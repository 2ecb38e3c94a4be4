import { View } from 'react-native';
import { mdiAccountOutline } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import Icon from '../icons/Icon';
import { initialsOf } from '../utils/format';
import Text from './Text';

/** Initials beside a name that is also written out. Without a name it stands for nobody. */
export default function Avatar({ name, size = 40 }) {
  const { colors } = useTheme();
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: name ? colors.primarySoft : colors.mutedSoft };
  return (
    <View aria-hidden style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      {name ? (
        <Text bold tone="primary" allowFontScaling={false} style={{ fontSize: size * 0.4, lineHeight: size }}>
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon path={mdiAccountOutline} size={size * 0.6} tone="muted" />
      )}
    </View>
  );
}
