import {accounts} from './accounts';
import {applicants} from './applicants';
import {applications} from './applications';
import {attachments} from './attachments';
import {coreBanking} from './coreBanking';
import {health} from './health';
import {institution} from './institution';
import {integrations} from './integrations';
import {metrics} from './metrics';
import {notes} from './notes';
import type {Subject} from './platform/subject';
import {privacy} from './privacy';
import {routing} from './routing';
import {supervision} from './supervision';
import {sync} from './sync';
import {templates} from './templates';
import {tracking} from './tracking';
import {visits} from './visits';

export const SUBJECTS: Subject[] = [
  health,
  sync,
  accounts,
  institution,
  templates,
  applicants,
  applications,
  attachments,
  coreBanking,
  visits,
  tracking,
  routing,
  notes,
  supervision,
  metrics,
  integrations,
  privacy,
];
