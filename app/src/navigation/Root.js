import { useMemo } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import styled from 'styled-components/native';
import { ToastProvider } from '../components/Toast';
import { useSession, WorkspaceContext } from '../queries/session';
import { useStore } from '../queries/useStore';
import ConfirmLinkScreen from '../scenes/Auth/ConfirmLinkScreen';
import FirstOrganisation from '../scenes/Auth/FirstOrganisation';
import SignInScreen from '../scenes/Auth/SignInScreen';
import StartFailureScreen from '../scenes/Auth/StartFailureScreen';
import { signInLink } from '../services/device/links';
import { startFailure, workspaceStore } from '../services/session/workspace';
import { color } from '../utils/theme';
import AppNavigator from './AppNavigator';

export default function Root({ onRestart }) {
  const { status, user, member } = useSession();
  const linkToken = useStore(signInLink);
  const failure = useStore(startFailure);

  if (failure) return <StartFailureScreen error={failure} onRetry={onRestart} />;
  if (status === 'starting') return <Splash />;
  if (linkToken !== null) return <ConfirmLinkScreen key={linkToken} token={linkToken} />;
  if (!user) return <SignInScreen />;
  // A toast can name a case, so it must go when its person does.
  return (
    <ToastProvider key={user.id}>
      <SignedIn member={member} />
    </ToastProvider>
  );
}

function SignedIn({ member }) {
  const workspace = useStore(workspaceStore);
  if (!member) return <FirstOrganisation />;
  if (workspace?.memberId !== member.id) return <Splash />;
  return <Workspace key={member.id} member={member} {...workspace} />;
}

function Workspace({ member, queryClient, outbox }) {
  const context = useMemo(() => ({ member, outbox }), [member, outbox]);
  return (
    <WorkspaceContext.Provider value={context}>
      <QueryClientProvider client={queryClient}>
        <AppNavigator />
      </QueryClientProvider>
    </WorkspaceContext.Provider>
  );
}

const Splash = styled.View`
  flex: 1;
  background-color: ${color('band')};
`;
