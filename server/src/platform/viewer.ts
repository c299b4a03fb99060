import type {Role} from '@vereda/domain/records/user';

/** The signed-in user behind a request, and how far they may see. */
export interface Viewer {
  id: string;
  name: string;
  role: Role;
  sessionId: string;
  /** The teams that they supervise. */
  teamIds: string[];
  /** Whose field work they may see: their own, their teams' agents', or nobody's. */
  agentIds: string[];
}
