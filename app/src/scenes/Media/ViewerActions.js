import styled from 'styled-components/native';
import { Inline } from '../../components/Layout';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { radii } from '../../utils/theme';

/** A line of `{ label, icon, onPress, busy? }` on the viewer's dark ground. With a `label` it is a choice, and one of them is `chosen`. */
export default function ViewerActions({ label: choice, actions }) {
  return (
    <Inline role={choice && 'radiogroup'} aria-label={choice} gap={0} style={{ justifyContent: 'center' }}>
      {actions.map(({ label, icon, busy, chosen, onPress }) => (
        <Action key={label} role={choice && 'radio'} aria-checked={chosen} $chosen={chosen} label={label} disabled={busy} onPress={onPress}>
          {busy ? <Spinner tone="onViewer" label="Working" /> : <Icon path={icon} tone="onViewer" />}
          <Text variant="caption" tone="onViewer" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Action>
      ))}
    </Inline>
  );
}

const Action = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  max-width: 120px;
  min-height: 58px;
  border-radius: ${radii.input}px;
  ${({ theme, $chosen }) => $chosen && `background-color: ${theme.colors.band};`}
`;
