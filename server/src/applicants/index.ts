import {anyOf} from '../platform/database/rows';
import type {Subject} from '../platform/subject';
import {saveApplicants} from './saveApplicants';
import {loadApplicants} from './store';
import {migrations} from './tables';

export const applicants: Subject = {
  migrations,
  entities: {applicant: {load: loadApplicants, upsert: saveApplicants}},
  wrappedColumns: [{table: 'applicants', column: 'wrappedKey'}],
  async eraseApplicants(tx, ids) {
    await tx.db
      .updateTable('applicants')
      .set({wrappedKey: null, idHash: null, sealed: null, updatedAt: tx.now})
      .where('id', '=', anyOf(ids))
      .execute();
    await tx.db
      .deleteFrom('applicantCopies')
      .where('id', '=', anyOf(ids))
      .execute();
    await tx.feed.tellHolders('applicant', ids, 'erased');
  },
};
