import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { radii } from '../utils/theme';
import Button from './Button';
import { Inline } from './Layout';
import Text from './Text';

/** A message in the flow of a screen. `tone` is danger, warning, info, primary or muted. */
export default function Notice({ tone = 'info', icon, action, children }) {
  const failed = tone === 'danger';
  return (
    <Frame role={failed ? 'alert' : undefined} gap={10} $tone={tone}>
      <Icon path={icon ?? (failed ? mdiAlertCircleOutline : mdiInformationOutline)} size={20} tone={tone} />
      <Text style={{ flex: 1, paddingVertical: 12, paddingRight: action ? 0 : 14 }}>{children}</Text>
      {action && <Button kind="text" compact {...action} />}
    </Frame>
  );
}

const Frame = styled(Inline)`
  padding-left: 14px;
  border-radius: ${radii.input}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Soft`]};
`;
