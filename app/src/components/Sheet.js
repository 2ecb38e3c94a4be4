import { useContext, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, useWindowDimensions } from 'react-native';
import { mdiClose } from '@mdi/js';
import styled from 'styled-components/native';
import { color, radii, sizes } from '../utils/theme';
import IconButton from './IconButton';
import { WindowInsets } from './KeyboardRoom';
import { Inline, Stack } from './Layout';
import Scroller from './Scroller';
import Text from './Text';
import { OuterSheet, useSheetTurn } from './useSheetTurn';

/**
 * A bottom sheet on a phone and a centred dialog on a wide screen. Escape, Android's back button and the backdrop close it, unless it
 * is `busy` with something that closing would not stop. A sheet that opens over another must be rendered inside it.
 */
export default function Sheet({ visible = true, ...props }) {
  // A screen holds several that are never opened. One that has been open stays, to tell when it has gone.
  const [wasOpened, setWasOpened] = useState(visible);
  if (visible && !wasOpened) setWasOpened(true);
  return wasOpened && <OpenedSheet visible={visible} {...props} />;
}

function OpenedSheet({ visible, title, busy, onClose, onDismiss, footer, gap = 16, children }) {
  const centred = useWindowDimensions().width >= sizes.dialogFrom;
  const insets = useContext(WindowInsets);
  const turn = useSheetTurn(visible);
  const close = () => !busy && onClose();
  const gone = () => {
    turn.onGone();
    onDismiss?.();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      visible={turn.shown}
      onRequestClose={close}
      onShow={turn.onShown}
      onDismiss={gone}>
      <OuterSheet value={turn.id}>
        <Overlay behavior="padding" $centred={centred} style={{ paddingTop: insets.top + 24 }}>
          <Backdrop accessible={false} tabIndex={-1} onPress={close} />
          <Panel $centred={centred} style={{ paddingBottom: 16 + (centred ? 0 : insets.bottom) }}>
            <Heading>
              <Text role="heading" aria-level={2} variant="heading" style={{ flex: 1 }}>
                {title}
              </Text>
              <IconButton icon={mdiClose} tone="muted" label="Close" disabled={busy} onPress={close} />
            </Heading>
            <Scroller
              keyboardShouldPersistTaps="handled"
              style={{ flexGrow: 0 }}
              contentContainerStyle={{ gap, paddingHorizontal: 20, paddingVertical: 4 }}>
              {children}
            </Scroller>
            {footer && <Footer gap={8}>{footer}</Footer>}
          </Panel>
        </Overlay>
      </OuterSheet>
    </Modal>
  );
}

const Overlay = styled(KeyboardAvoidingView)`
  flex: 1;
  align-items: center;
  justify-content: ${({ $centred }) => ($centred ? 'center' : 'flex-end')};
  background-color: ${color('backdrop')};
`;

const Backdrop = styled(Pressable)`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

const Panel = styled.View`
  flex-shrink: 1;
  width: 100%;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${color('surface')};
  ${({ $centred }) => $centred && `max-width: ${sizes.dialog}px; margin-bottom: 24px; border-radius: ${radii.sheet}px;`}
`;

const Heading = styled(Inline)`
  padding: 10px 8px 4px 20px;
`;

const Footer = styled(Stack)`
  padding: 16px 20px 0;
`;
