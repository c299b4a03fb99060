import type {closeDeletionRequest} from '@vereda/domain/privacy/wire';
import type {DeletionRequest} from '@vereda/domain/records/deletionRequest';
import type {InputOf} from '@vereda/domain/wire/endpoint';
import {Refusal} from '@vereda/domain/wire/errors';
import {administer, readUser} from '../accounts/store';
import {hashIdNumber} from '../applicants/store';
import {audit} from '../platform/audit';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {
  barIdNumber,
  eraseApplicants,
  eraseUser,
  holdOffApplicants,
} from './erase';
import {applicantsWith, idHashOf} from './holdings';
import {farewellLetter} from './letters';
import {issueReceipts} from './receipts';
import {publishRequest, readRequest} from './requests';

async function reject(
  tx: Transaction,
  viewer: Viewer,
  request: DeletionRequest,
  reason: string,
) {
  await tx.db
    .updateTable('deletionRequests')
    .set({
      status: 'rejected',
      closedAt: tx.now,
      closedBy: viewer.id,
      wrappedReason: tx.keyring.wrap(Buffer.from(reason), request.id),
    })
    .where('id', '=', request.id)
    .execute();
  await audit(tx, viewer.id, 'deletionRejected', request.subjectId);
  publishRequest(tx, request);
}

/** Covers everyone who shares the applicant's ID number, whoever captured them. */
async function erasePerson(
  services: Services,
  tx: Transaction,
  viewer: Viewer,
  applicantId: string,
  reviewedNumber?: string,
) {
  await holdOffApplicants(tx);
  const idHash = await idHashOf(tx, applicantId);
  if (
    reviewedNumber &&
    !idHash.equals(hashIdNumber(tx.keyring, reviewedNumber))
  ) {
    throw new Refusal('edit_conflict');
  }
  const rows = await applicantsWith(tx, idHash).forUpdate().execute();
  const ids = rows.map(({id}) => id);
  await barIdNumber(tx, idHash, tx.now);
  await eraseApplicants(services, tx, viewer.id, ids);
  await issueReceipts(tx, {
    'erased:applicant': ids,
    'erased:number': [idHash.toString('base64url')],
  });
}

async function eraseAccount(
  services: Services,
  tx: Transaction,
  viewer: Viewer,
  userId: string,
) {
  const letter = farewellLetter(await readUser(tx, userId));
  await eraseUser(services, tx, viewer.id, userId);
  await issueReceipts(tx, {'erased:user': [userId]});
  return letter;
}

export async function closeRequest(
  services: Services,
  viewer: Viewer,
  {params: {id}, body}: InputOf<typeof closeDeletionRequest>,
) {
  const letter = await administer(services, viewer, async tx => {
    const request = await readRequest(tx, id);
    const {status, subjectType, subjectId} = request;
    // The reply to the first try may have been lost.
    if (status === body.status) {
      return;
    }
    if (status !== 'open') {
      throw new Refusal('wrong_state');
    }
    if (body.status === 'rejected') {
      return reject(tx, viewer, request, body.rejectionReason);
    }
    return subjectType === 'user'
      ? eraseAccount(services, tx, viewer, subjectId)
      : erasePerson(services, tx, viewer, subjectId, body.idNumber);
  });
  // Tried once and not by a job, which would have to keep the address.
  if (letter) {
    await services.mailer
      .send(letter)
      .catch((err: unknown) => services.log.error({err}, 'mail was not sent'));
  }
  return readRequest(services, id);
}
