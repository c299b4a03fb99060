import type {HttpCoreMode} from '../standIns/core/httpCore';
import type {ReceivedMail} from '../standIns/mail';
import {PANEL_PATH} from './addresses';

/** The stand-ins behind the server, as the panel sees them. */
export interface BackOffice {
  coreMode: HttpCoreMode;
  isRoutingDown: boolean;
  /** How far the server's clock is from the real time. */
  clockOffsetMs: number;
  referrals: {applicationId: string; coreRef: string; applicant: string}[];
  /** Newest first. */
  mail: ReceivedMail[];
}

export interface BackOfficeChange {
  coreMode?: HttpCoreMode;
  isRoutingDown?: boolean;
  clockOffsetMs?: number;
  decision?: {applicationId: string; verdict: 'approve' | 'decline'};
}

async function ask(init?: RequestInit): Promise<BackOffice> {
  const reply = await fetch(PANEL_PATH, init);
  if (!reply.ok) {
    throw new Error(await reply.text());
  }
  return reply.json();
}

export const readBackOffice = () => ask();

export const changeBackOffice = (change: BackOfficeChange) =>
  ask({method: 'PATCH', body: JSON.stringify(change)});
