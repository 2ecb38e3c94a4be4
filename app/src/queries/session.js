import { createContext, useContext } from 'react';
import { session } from '../services/session/session';
import { useStore } from './useStore';

/** `{ member, outbox }` of the membership that the screens below belong to. */
export const WorkspaceContext = createContext(null);

export const useSession = () => useStore(session);

/** My Member, with its `organisation`. It is never null on a signed-in screen, even while that screen is closing. */
export const useMember = () => useContext(WorkspaceContext).member;
