import {accounts} from './accounts';
import {applicants} from './applicants';
import {applications} from './applications';
import {appointments} from './appointments';
import {audit} from './audit';
import {common} from './common';
import {conditions} from './conditions';
import {errors} from './errors';
import {forms} from './forms';
import {institution} from './institution';
import {integrations} from './integrations';
import {metrics} from './metrics';
import {notes} from './notes';
import {people} from './people';
import {privacy} from './privacy';
import {route} from './route';
import {session} from './session';
import {settings} from './settings';
import {supervision} from './supervision';
import {sync} from './sync';
import {templates} from './templates';
import {today} from './today';
import {zones} from './zones';

export const es = {
  accounts,
  applicants,
  applications,
  appointments,
  audit,
  common,
  conditions,
  errors,
  forms,
  institution,
  integrations,
  metrics,
  notes,
  people,
  privacy,
  route,
  session,
  settings,
  supervision,
  sync,
  templates,
  today,
  zones,
};
