import {createContext, useContext, type Context} from 'react';
import type {Credentials} from '../session/Credentials';
import type {Session} from '../session/Session';
import type {Workspace} from '../session/workspace';

export const SessionContext = createContext<Session | undefined>(undefined);
export const CredentialsContext = createContext<Credentials | undefined>(
  undefined,
);
export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>) {
  const value = useContext(context);
  if (!value) {
    throw new Error('This screen is outside the session that it needs');
  }
  return value;
}

export const useSession = () => useProvided(SessionContext);

/** The present user's. At a cold start they are there before the workspace is. */
export const useCredentials = () => useProvided(CredentialsContext);

/** For commands. To show records, use the hooks that follow their changes. */
export const useWorkspace = () => useProvided(WorkspaceContext);
