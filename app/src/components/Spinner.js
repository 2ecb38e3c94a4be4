import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

export default function Spinner({ label = 'Loading', tone = 'primary', size = 'small' }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[tone]} size={size} />;
}
