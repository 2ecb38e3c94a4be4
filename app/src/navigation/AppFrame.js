import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { getFocusedRouteNameFromRoute, NavigationContext } from '@react-navigation/native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { StandingAction } from '../components/Screen';
import { useStore } from '../queries/useStore';
import CaseListScreen from '../scenes/Cases/CaseListScreen';
import { useShowsTable } from '../scenes/Cases/useCaseView';
import RefusedFiles from '../scenes/Media/RefusedFiles';
import ReadOnOpening from '../scenes/Notifications/ReadOnOpening';
import { useNotificationRouting } from '../scenes/Notifications/useNotificationRouting';
import { openSection } from '../utils/openSection';
import { unsentSheetOpen } from '../scenes/Unsent/showUnsent';
import UnsentBadge from '../scenes/Unsent/UnsentBadge';
import UnsentSheet from '../scenes/Unsent/UnsentSheet';
import { color } from '../utils/theme';
import { sectionOf } from './routes';
import SideRail from './SideRail';
import StatusBanner from './StatusBanner';
import { useDesk } from './useDesk';
import { useStatusMessage } from './useStatusMessage';

const badge = <UnsentBadge />;
const hideUnsent = () => unsentSheetOpen.set(false);

function showsCaseList({ name, params }, tab) {
  if (name === 'Home') return tab === 'Cases';
  return name === 'CaseEditor' || (Boolean(params?.caseId) && name !== 'MediaViewer');
}

/** What surrounds the screens. They keep their place in it at every width, so resizing or rotating loses nothing. */
export default function AppFrame({ state, descriptors, children }) {
  const desk = useDesk();
  const insets = useSafeAreaInsets();
  const [home] = state.routes;
  const top = state.routes[state.index];
  const { navigation } = descriptors[home.key];
  const tab = getFocusedRouteNameFromRoute(state.routes.findLast(({ name }) => name === 'Home')) ?? 'Cases';
  const inCases = showsCaseList(top, tab);
  // The table fills the Cases tab, and a case opens over it.
  const table = useShowsTable();
  const withList = inCases && !table;
  const showingUnsent = useStore(unsentSheetOpen);
  useEffect(() => hideUnsent, []);
  const message = useStatusMessage();

  useNotificationRouting(navigation);

  const underBanner = Boolean(message);
  const innerInsets = useMemo(() => ({ ...insets, ...(underBanner && { top: 0 }), ...(desk && { left: 0 }) }), [insets, underBanner, desk]);

  return (
    <Page>
      <StatusBanner message={message} />
      <SafeAreaInsetsContext.Provider value={innerInsets}>
        <Panes style={desk && { marginLeft: insets.left }}>
          {desk && (
            <SideRail
              navigation={navigation}
              selected={inCases ? 'Cases' : top.name === 'Inbox' ? top.name : (sectionOf(top.name) ?? tab)}
              onSelect={(screen) => openSection(navigation, screen)}
            />
          )}
          {desk && !table && (
            <ListPane role="region" aria-label="Case list" style={!withList && putAside}>
              <NavigationContext.Provider value={navigation}>
                <StandingAction value={withList && badge}>
                  <CaseListScreen navigation={navigation} selectedCaseId={top.params?.caseId} />
                </StandingAction>
              </NavigationContext.Provider>
            </ListPane>
          )}
          <View role="main" style={{ flex: 1, overflow: 'hidden' }}>
            <StandingAction value={!(desk && withList) && badge}>{children}</StandingAction>
          </View>
        </Panes>
      </SafeAreaInsetsContext.Provider>
      <ReadOnOpening route={top} />
      <RefusedFiles />
      {showingUnsent && <UnsentSheet navigation={navigation} onClose={hideUnsent} />}
    </Page>
  );
}

// The list keeps its size, search and scroll position while another section is open.
const putAside = { position: 'absolute', top: 0, bottom: 0, left: '-100%', visibility: 'hidden' };

const Page = styled.View`
  flex: 1;
  background-color: ${color('surface')};
`;

const Panes = styled.View`
  flex: 1;
  flex-direction: row;
`;

const ListPane = styled.View`
  width: 32%;
  min-width: 360px;
  max-width: 460px;
  border-right-width: 1px;
  border-right-color: ${color('line')};
`;
