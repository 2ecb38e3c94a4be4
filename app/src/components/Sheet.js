import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, useWindowDimensions } from 'react-native';
import { mdiClose } from '@mdi/js';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { color, radii, sizes } from '../utils/theme';
import IconButton from './IconButton';
import { Inline, Stack } from './Layout';
import Text from './Text';

/** A bottom sheet on a phone and a centred dialog on a wide screen. Escape, Android's back button and the backdrop close it. */
export default function Sheet({ visible = true, title, onClose, onDismiss, footer, gap = 16, children }) {
  const centred = useWindowDimensions().width >= sizes.dialogFrom;
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}>
      <Overlay behavior="padding" $centred={centred} style={{ paddingTop: insets.top + 24 }}>
        <Backdrop accessible={false} tabIndex={-1} onPress={onClose} />
        <Panel $centred={centred} style={{ paddingBottom: 16 + (centred ? 0 : insets.bottom) }}>
          <Heading>
            <Text role="heading" aria-level={2} variant="heading" style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton icon={mdiClose} tone="muted" label="Close" onPress={onClose} />
          </Heading>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={{ flexGrow: 0 }}
            contentContainerStyle={{ gap, paddingHorizontal: 20, paddingVertical: 4 }}>
            {children}
          </ScrollView>
          {footer && <Footer gap={8}>{footer}</Footer>}
        </Panel>
      </Overlay>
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
