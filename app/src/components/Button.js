import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { radii } from '../utils/theme';
import { memoControl } from './memoControl';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const KINDS = {
  primary: { ground: 'primary', tone: 'onPrimary' },
  secondary: { border: 'outline', tone: 'primary' },
  danger: { ground: 'accent', tone: 'onAccent' },
  dangerSecondary: { border: 'outline', tone: 'danger' },
  text: { tone: 'primary' },
  dangerText: { tone: 'danger' },
  band: { tone: 'onBand' },
};

function Button({ label, kind = 'primary', icon, loading, disabled, compact, ...props }) {
  const { ground, border, tone } = disabled && KINDS[kind].ground ? { ground: 'mutedSoft', tone: 'muted' } : KINDS[kind];
  return (
    <Frame label={label} disabled={disabled || loading} $ground={ground} $border={border} $compact={compact} $faded={disabled && !ground} {...props}>
      {loading ? <Spinner tone={tone} label="Working" /> : icon && <Icon path={icon} size={20} tone={tone} />}
      <Text variant={compact ? 'body' : 'large'} bold center tone={tone} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Frame>
  );
}

export default memoControl(Button);

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding: ${({ $compact }) => ($compact ? '8px 14px' : '13px 20px')};
  border-radius: ${radii.button}px;
  opacity: ${({ $faded }) => ($faded ? 0.5 : 1)};
  ${({ theme, $ground }) => $ground && `background-color: ${theme.colors[$ground]};`}
  ${({ theme, $border }) => $border && `border: 1px solid ${theme.colors[$border]};`}
`;
