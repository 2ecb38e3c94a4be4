import { mdiCheckboxBlankCircleOutline, mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiCheckCircle } from '@mdi/js';
import IconButton from './IconButton';

/** Round for "done", square for "selected". */
export default function Checkbox({ checked, onChange, square, ...props }) {
  const [off, on] = square ? [mdiCheckboxBlankOutline, mdiCheckboxMarked] : [mdiCheckboxBlankCircleOutline, mdiCheckCircle];
  return (
    <IconButton
      role="checkbox"
      aria-checked={checked}
      icon={checked ? on : off}
      size={30}
      tone={checked ? 'primary' : 'outline'}
      onPress={() => onChange(!checked)}
      {...props}
    />
  );
}
