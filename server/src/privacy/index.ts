import {readAuditLog} from '@vereda/domain/privacy/auditLog';
import {
  closeDeletionRequest,
  lookUpApplicant,
  reviewDeletionRequest,
} from '@vereda/domain/privacy/wire';
import {oneByOne} from '../platform/oneByOne';
import type {Subject} from '../platform/subject';
import {readAuditPage} from './auditLog';
import {closeRequest} from './close';
import {lookUp, review} from './holdings';
import {logReceipts, mailReceipts} from './receipts';
import {loadRequests, saveRequest} from './requests';
import {migrations} from './tables';

export const privacy: Subject = {
  migrations,
  entities: {
    deletionRequest: {load: loadRequests, upsert: oneByOne(saveRequest)},
  },
  routes(api, services) {
    const {write} = services;
    api.route(lookUpApplicant, ['admin'], ({viewer, body}) =>
      write(tx => lookUp(tx, viewer, body.idNumber)),
    );
    api.route(reviewDeletionRequest, ['admin'], ({viewer, params}) =>
      write(tx => review(tx, viewer, params.id)),
    );
    api.route(closeDeletionRequest, ['admin'], input =>
      closeRequest(services, input.viewer, input),
    );
    api.route(readAuditLog, ['admin'], ({query}) =>
      readAuditPage(services, query),
    );
  },
  jobs: {logReceipts, mailReceipts},
  wrappedColumns: [{table: 'deletionRequests', column: 'wrappedReason'}],
};
