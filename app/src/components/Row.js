import { mdiChevronRight } from '@mdi/js';
import Icon from '../icons/Icon';
import Card from './Card';
import { Stack } from './Layout';
import Text from './Text';

/** A card of one line or two. With `onPress` it is one control, so `left` and `right` must then hold no others. */
export default function Row({ title, subtitle, icon, tone = 'text', left, right, style, ...props }) {
  return (
    <Card {...props} style={[line, style]}>
      {left ?? (icon && <Icon path={icon} tone={tone === 'text' ? 'primary' : tone} />)}
      <Stack grow gap={2}>
        <Text variant="large" bold tone={tone}>
          {title}
        </Text>
        {!!subtitle && <Text tone="muted">{subtitle}</Text>}
      </Stack>
      {right}
      {props.onPress && right === undefined && <Icon path={mdiChevronRight} tone="muted" />}
    </Card>
  );
}

const line = { flexDirection: 'row', alignItems: 'center', gap: 12 };
