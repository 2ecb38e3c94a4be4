import { useEffect, useEffectEvent, useState } from 'react';
import { mdiTrayArrowUp } from '@mdi/js';
import { useIsFocused } from '@react-navigation/native';
import styled from 'styled-components/native';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { watchIncomingFiles } from '../../platform/pickers';
import { color, radii } from '../../utils/theme';

/** Takes files that are dropped or pasted while its screen is in front, and covers its parent while they are dragged. */
export default function DropZone({ label, onFiles }) {
  const focused = useIsFocused();
  const [dragging, setDragging] = useState(false);
  const receive = useEffectEvent(onFiles);
  useEffect(() => (focused ? watchIncomingFiles({ onFiles: (files) => receive(files), onDragging: setDragging }) : undefined), [focused]);

  if (!dragging) return null;
  return (
    <Target>
      <Icon path={mdiTrayArrowUp} size={48} tone="primary" />
      <Text variant="heading" tone="primary" center>
        {label}
      </Text>
    </Target>
  );
}

const Target = styled.View`
  position: absolute;
  top: 12px;
  right: 12px;
  bottom: 12px;
  left: 12px;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border: 2px dashed ${color('primary')};
  border-radius: ${radii.card}px;
  background-color: ${color('primarySoft')};
  pointer-events: none;
`;
