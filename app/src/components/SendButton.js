import { mdiArrowUp } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import IconButton from './IconButton';

/** The round button beside a field that adds what is typed in it. */
export default function SendButton({ icon = mdiArrowUp, ...props }) {
  return <IconButton icon={icon} tone="onAccent" {...props} style={{ backgroundColor: useTheme().colors.accent }} />;
}
