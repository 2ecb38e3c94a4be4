import { createContext, useContext } from 'react';
import { StatusBar } from 'react-native';
import { mdiArrowLeft } from '@mdi/js';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { color, radii } from '../utils/theme';
import Footer from './Footer';
import IconButton from './IconButton';
import { Column, Inline, Stack } from './Layout';
import Text from './Text';

/** What every screen shows before its own actions. */
export const StandingAction = createContext(null);

/**
 * The green band and the white sheet over it. `actions` sit right of the title, `header` under it (search, tabs), and `footer`
 * stays above the keyboard. With an `overline`, that takes the top row and a long title gets the full width below. `wide` is for a table.
 */
export default function Screen({ title, subtitle, overline, onBack, actions, header, footer, archived, wide, children }) {
  const { top, left, right } = useSafeAreaInsets();
  const standingAction = useContext(StandingAction);
  const sides = { paddingLeft: left, paddingRight: right };
  const heading = (
    <Text role="heading" aria-level={1} variant="title" tone="onBand" numberOfLines={2} maxFontSizeMultiplier={1.4}>
      {title}
    </Text>
  );
  return (
    <Band $archived={archived}>
      <StatusBar barStyle="light-content" />
      <Stack style={[sides, { paddingTop: top + 8, paddingBottom: header || overline ? 12 : 8 }]}>
        <Column wide={wide} style={{ gap: overline ? 0 : 6 }}>
          <TopRow gap={0}>
            {onBack && <Back heavy icon={mdiArrowLeft} label="Back" tone="onBand" onPress={onBack} />}
            <Stack grow gap={0} style={!!subtitle && { paddingVertical: 4 }}>
              {overline ? (
                <Text variant="large" bold tone="onBandMuted" numberOfLines={1}>
                  {overline}
                </Text>
              ) : (
                heading
              )}
              {!!subtitle && (
                <Text tone="onBandMuted" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </Stack>
            {standingAction}
            {actions}
          </TopRow>
          {!!overline && heading}
          {header}
        </Column>
      </Stack>
      <Body style={sides}>
        {children}
        {footer && <Footer>{footer}</Footer>}
      </Body>
    </Band>
  );
}

const Band = styled.View`
  flex: 1;
  background-color: ${({ theme, $archived }) => theme.colors[$archived ? 'archivedBand' : 'band']};
`;

const TopRow = styled(Inline)`
  min-height: 52px;
  margin-right: -8px;
`;

const Back = styled(IconButton)`
  margin-left: -12px;
`;

const Body = styled.View`
  flex: 1;
  overflow: hidden;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${color('surface')};
`;
