import { createContext, useContext, useSyncExternalStore } from 'react';
import { session } from '../services/session';

/** `{ member, drafts }` of the membership that the screens below belong to. */
export const WorkspaceContext = createContext(null);

export const useSession = () => useSyncExternalStore(session.subscribe, session.get);

/** My Member, with its `organisation`. It is never null on a signed-in screen, even while that screen is closing. */
export const useMember = () => useContext(WorkspaceContext).member;
