import type {listFailures} from '@vereda/domain/coreBanking/wire';
import type {ReplyOf} from '@vereda/domain/wire/endpoint';
import {retryApplication} from '../applications/progress';
import {audit} from '../platform/audit';
import type {Services} from '../platform/subject';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {sealedDetail} from './tables';

const LISTED = 50;
const RETRIED_AT_ONCE = 200;

/** A copy whose original has an account is left out: nothing about it needs mending. */
const retryable = ({db}: Reader) =>
  db
    .selectFrom('applications')
    .where('status', '=', 'error')
    .where('failure', '<>', 'original_has_account')
    .where('replacedBy', 'is', null)
    .where('sealedForm', 'is not', null);

async function latestOf(
  {keyring}: Reader,
  applications: ReturnType<typeof retryable>,
  count: number,
) {
  const rows = await applications
    .innerJoin('applicants', 'applicants.id', 'applicantId')
    .leftJoin('coreCases', 'applicationId', 'applications.id')
    .select(({fn}) => [
      'applications.id',
      'applications.updatedAt',
      'applicantId',
      'productId',
      'agentId',
      'failure',
      'wrappedKey',
      'sealedDetail',
      fn.countAll<number>().over().as('total'),
    ])
    .orderBy('applications.updatedAt', 'desc')
    .limit(count)
    .execute();
  return rows.map(row => {
    const key =
      row.wrappedKey && keyring.unwrap(row.wrappedKey, row.applicantId);
    const detail =
      key &&
      row.sealedDetail &&
      sealedDetail.open(key, row.id, row.sealedDetail);
    return {...row, detail: detail ?? ''};
  });
}

export async function readFailures(
  reader: Reader,
): Promise<ReplyOf<typeof listFailures>> {
  const failed = await latestOf(reader, retryable(reader), LISTED);
  const unanswered = reader.db
    .selectFrom('coreCases')
    .select('applicationId')
    .where('dueAt', 'is not', null)
    .where('sealedDetail', 'is not', null);
  const [stalled] = await latestOf(
    reader,
    reader.db
      .selectFrom('applications')
      .where('status', '=', 'referred')
      .where('applications.id', 'in', unanswered),
    1,
  );
  return {
    total: failed[0]?.total ?? 0,
    failures: failed.map(
      ({id, updatedAt, failure, productId, agentId, detail}) => ({
        applicationId: id,
        at: updatedAt,
        code: failure ?? 'core_unavailable',
        productId,
        agentId,
        detail,
      }),
    ),
    stalled: stalled && {count: stalled.total, detail: stalled.detail},
  };
}

/** Goes by id, so that one that fails again meanwhile is not taken twice. */
export async function retryAllFailed({write}: Services, viewer: Viewer) {
  const retryAfter = async (tx: Transaction, lastId?: string) => {
    const rows = await retryable(tx)
      .selectAll()
      .where(eb => (lastId ? eb('id', '>', lastId) : eb.lit(true)))
      .orderBy('id')
      .limit(RETRIED_AT_ONCE)
      .forUpdate()
      .execute();
    for (const row of rows) {
      await retryApplication(tx, row, row.attempt + 1);
      await audit(tx, viewer.id, 'applicationRetried', row.id);
    }
    return rows.map(({id}) => id);
  };

  const retried: string[] = [];
  for (;;) {
    const ids = await write(tx => retryAfter(tx, retried.at(-1)));
    if (ids.length === 0) {
      return retried.length;
    }
    retried.push(...ids);
  }
}
