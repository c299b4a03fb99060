import {createContext, useContext, type Context} from 'react';
import type {Session} from '../session/Session';
import type {Workspace} from '../session/workspace';

export const SessionContext = createContext<Session | undefined>(undefined);
export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>) {
  const value = useContext(context);
  if (!value) {
    throw new Error('This screen is outside the session that it needs');
  }
  return value;
}

export const useSession = () => useProvided(SessionContext);

/** For commands. To show records, use the hooks that follow their changes. */
export const useWorkspace = () => useProvided(WorkspaceContext);
