import styled from 'styled-components/native';
import { radii } from '../utils/theme';
import { Stack } from './Layout';
import { memoControl } from './memoControl';
import Text from './Text';
import Touchable from './Touchable';

/** The whole line is the switch, which a platform switch alone is too small to be. */
function SwitchField({ label, hint, error, value, onChange, disabled }) {
  return (
    <Stack gap={0}>
      <Line role="switch" label={label} aria-checked={!!value} disabled={disabled} onPress={() => onChange(!value)}>
        <Text bold style={{ flex: 1 }}>
          {label}
        </Text>
        <Track $on={value} $disabled={disabled}>
          <Knob $on={value} />
        </Track>
      </Line>
      {!!(error || hint) && (
        <Text tone={error ? 'danger' : 'muted'} style={underLabel}>
          {error || hint}
        </Text>
      )}
    </Stack>
  );
}

export default memoControl(SwitchField, 'onChange');

const underLabel = { marginTop: -12, marginRight: 68, pointerEvents: 'none' };

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 16px;
  margin: 0 -8px;
  padding: 4px 8px;
  border-radius: ${radii.input}px;
`;

const Track = styled.View`
  width: 52px;
  padding: 3px;
  border-radius: 16px;
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $on }) => theme.colors[$on ? 'primary' : 'outline']};
  opacity: ${({ $disabled }) => ($disabled ? 0.45 : 1)};
`;

const Knob = styled.View`
  width: 26px;
  height: 26px;
  border-radius: 13px;
  background-color: ${({ theme, $on }) => theme.colors[$on ? 'onPrimary' : 'thumb']};
`;
