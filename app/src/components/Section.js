import Button from './Button';
import { Inline, Stack } from './Layout';
import Text from './Text';

export default function Section({ title, tone, action, children }) {
  return (
    <Stack>
      <Inline spread>
        <Text role="heading" aria-level={2} variant="heading" tone={tone} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {action && <Button kind="text" compact style={{ marginVertical: -11, marginRight: -8 }} {...action} />}
      </Inline>
      {children}
    </Stack>
  );
}
