import { mdiDotsVertical } from '@mdi/js';
import { ROLE_LABELS } from '@teamcase/domain/members';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';

const ROLE_TONES = { owner: 'primary', admin: 'info', user: 'muted' };

/** A member, or without a `name` an invite. The role shares the first line, which leaves the second its full width for an address. */
export default function PersonRow({ name, title, subtitle, problem, memberRole, onPress }) {
  return (
    <Card onPress={onPress}>
      <Inline gap={12}>
        <Avatar name={name} />
        <Stack grow gap={2}>
          <Inline wrap style={{ rowGap: 2 }}>
            <Text variant="large" bold style={{ flexShrink: 1, maxWidth: '100%' }}>
              {title}
            </Text>
            <Badge label={ROLE_LABELS[memberRole]} tone={ROLE_TONES[memberRole]} />
          </Inline>
          <Text tone="muted">{subtitle}</Text>
          {!!problem && <Text tone="danger">{problem}</Text>}
        </Stack>
        {onPress && <Icon path={mdiDotsVertical} tone="muted" />}
      </Inline>
    </Card>
  );
}
