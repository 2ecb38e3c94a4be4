import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { getFocusedRouteNameFromRoute, NavigationContext } from '@react-navigation/native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import CaseListScreen from '../scenes/Cases/CaseListScreen';
import DraftsSheet from '../scenes/Drafts/DraftsSheet';
import RefusedFiles from '../scenes/Media/RefusedFiles';
import { useNotificationRouting } from '../scenes/Notifications/useNotificationRouting';
import { openSection } from '../utils/openSection';
import { color } from '../utils/theme';
import SideRail from './SideRail';
import StatusBanner from './StatusBanner';
import { useDesk } from './useDesk';
import { useStatusMessage } from './useStatusMessage';

const CaseList = memo(CaseListScreen);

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
  const withList = showsCaseList(top, tab);
  const [showingDrafts, setShowingDrafts] = useState(false);
  const message = useStatusMessage(top, () => setShowingDrafts(true));

  useNotificationRouting(navigation);

  const underBanner = Boolean(message);
  const innerInsets = useMemo(() => ({ ...insets, ...(underBanner && { top: 0 }), ...(desk && { left: 0 }) }), [insets, underBanner, desk]);

  return (
    <Page>
      <StatusBanner message={message} />
      <SafeAreaInsetsContext.Provider value={innerInsets}>
        <Panes style={desk && { marginLeft: insets.left }}>
          {desk && <SideRail selected={withList ? 'Cases' : tab} onSelect={(screen) => openSection(navigation, screen)} />}
          {desk && (
            <ListPane role="region" aria-label="Case list" style={!withList && putAside}>
              <NavigationContext.Provider value={navigation}>
                <CaseList navigation={navigation} selectedCaseId={top.params?.caseId} />
              </NavigationContext.Provider>
            </ListPane>
          )}
          <View role="main" style={{ flex: 1, overflow: 'hidden' }}>
            {children}
          </View>
        </Panes>
      </SafeAreaInsetsContext.Provider>
      {showingDrafts && <DraftsSheet navigation={navigation} onClose={() => setShowingDrafts(false)} />}
      <RefusedFiles />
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
