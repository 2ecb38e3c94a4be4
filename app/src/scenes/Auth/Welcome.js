import { ScrollView, StatusBar, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Stack } from '../../components/Layout';
import Text from '../../components/Text';
import Logo from '../../icons/Logo';
import { color, radii, sizes } from '../../utils/theme';

/** The frame of the sign-in steps: a sheet under the product's name on a phone, a card on a wider screen. */
export default function Welcome({ title, message, children }) {
  const wide = useWindowDimensions().width >= sizes.dialogFrom;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Band role="main" style={{ paddingTop: top }}>
      <StatusBar barStyle="light-content" />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={[{ flexGrow: 1 }, wide && centred]}>
        <Brand gap={4}>
          <Logo size={84} />
          <Text variant="title" tone="onBand">
            Team Case
          </Text>
          <Text tone="onBandMuted" center>
            Cases, tasks and photos for teams in the field
          </Text>
        </Brand>
        <Panel gap={20} $wide={wide} style={{ paddingBottom: 28 + (wide ? 0 : bottom) }}>
          <Stack gap={6}>
            <Text role="heading" aria-level={1} variant="title">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </Stack>
          {children}
        </Panel>
      </ScrollView>
    </Band>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', paddingBottom: 80 };

const Band = styled.View`
  flex: 1;
  background-color: ${color('band')};
`;

const Brand = styled(Stack)`
  align-items: center;
  padding: 20px 16px 32px;
`;

const Panel = styled(Stack)`
  padding: 28px 24px;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${color('surface')};
  ${({ $wide }) => ($wide ? `width: 440px; border-radius: ${radii.sheet}px;` : 'flex-grow: 1;')}
`;
