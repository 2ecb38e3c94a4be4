import { mdiBell, mdiBellOutline } from '@mdi/js';
import styled from 'styled-components/native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useUnreadCount } from '../../queries/inbox';
import { color, radii } from '../../utils/theme';
import { formatUnread } from './formatUnread';

export default function Bell({ navigation, tone = 'onBand' }) {
  const count = useUnreadCount();
  return (
    <Round heavy label={count > 0 ? `Inbox, ${formatUnread(count)} unread` : 'Inbox'} onPress={() => navigation.navigate('Inbox')}>
      <Icon path={count > 0 ? mdiBell : mdiBellOutline} tone={tone} />
      {count > 0 && (
        <Count>
          <Text variant="caption" bold tone="onAmber" allowFontScaling={false}>
            {formatUnread(count)}
          </Text>
        </Count>
      )}
    </Round>
  );
}

// Not a full circle, which would cut a corner off the count.
const Round = styled(Touchable)`
  align-items: center;
  border-radius: ${radii.input}px;
`;

const Count = styled.View`
  position: absolute;
  top: 4px;
  right: 3px;
  align-items: center;
  min-width: 19px;
  padding: 1px 5px;
  border-radius: ${radii.pill}px;
  background-color: ${color('amber')};
`;
