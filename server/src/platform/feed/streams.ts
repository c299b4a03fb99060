import {INSTITUTION_ID} from '@vereda/domain/records/institution';
import type {Viewer} from '../viewer';

// Beside these two, each user has a stream under their own id.
export const EVERYONE = INSTITUTION_ID;
export const ADMINISTRATORS = '00000000-0000-4000-8000-000000000002';

/** What a viewer reads: everyone's stream, their own, then their agents'. */
export const streamsOf = ({id, role, agentIds}: Viewer) => [
  ...new Set([EVERYONE, role === 'admin' ? ADMINISTRATORS : id, ...agentIds]),
];
