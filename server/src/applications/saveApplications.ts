import {judgeArrival} from '@vereda/domain/applications/arrival';
import {canRetry} from '@vereda/domain/applications/status';
import type {Application} from '@vereda/domain/records/application';
import {Refusal, type ErrorCode} from '@vereda/domain/wire/errors';
import {lineUp} from '../coreBanking/lineUp';
import {byId} from '../platform/database/rows';
import {saveRows} from '../platform/database/saveRows';
import {remark, type Apply, type Refusals} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import {capture, type Captured} from './capture';
import {openBatch, type Batch} from './openBatch';
import {markReplaced, retryApplication} from './progress';
import {loadApplications} from './read';
import {checkReplacing, originalOf, pastDrafts} from './replacing';
import type {Standing} from './tables';

type Verdict = Captured | Refusal | {retry: Standing} | {serverWins: ErrorCode};

function judge(sent: Application, batch: Batch): Verdict {
  const stored = batch.stored.get(sent.id);
  if (stored && stored.agentId !== batch.agentId) {
    return new Refusal('forbidden');
  }
  const applicant = batch.applicantOf(sent.applicantId);
  if (applicant instanceof Refusal) {
    return applicant;
  }
  const arrival = judgeArrival(
    sent,
    stored && {
      ...stored,
      replacedBy: stored.replacedBy ?? undefined,
      edit: stored.edit ?? undefined,
    },
  );
  if (arrival === 'already_submitted' || arrival === 'superseded') {
    return {serverWins: arrival};
  }
  if (arrival === 'wrongStatus') {
    return new Refusal(
      'invalid_request',
      'status: Send an application as draft or queued',
    );
  }
  if (stored && stored.applicantId !== sent.applicantId) {
    return new Refusal('invalid_request', 'applicantId: Cannot change');
  }
  if (stored && arrival === 'retry') {
    return {retry: stored};
  }
  if (!stored && batch.deleted.has(sent.id)) {
    return new Refusal('not_found', 'This draft was deleted.');
  }
  const template = batch.templates.get(sent.templateId);
  if (!template) {
    return new Refusal(
      'missing_parent',
      'The form’s version has not been published here.',
    );
  }
  const {agentId, institution, now} = batch;
  const captured =
    checkReplacing(sent, batch) ??
    capture(sent, {agentId, institution, now, template, key: applicant.key});
  return captured instanceof Refusal
    ? captured
    : (batch.attachments.claim(captured) ?? captured);
}

async function store(tx: Transaction, batch: Batch, captured: Captured[]) {
  saveRows(
    tx,
    'applications',
    captured.map(({row}) => row),
    batch.stored,
  );
  batch.attachments.save(captured);
  const complete: Captured['row'][] = [];
  for (const application of captured) {
    const {id, agentId, applicantId, status, replaces} = application.row;
    const applicant = batch.applicantOf(applicantId);
    if ('createdBy' in applicant && applicant.createdBy !== agentId) {
      tx.feed.publish(agentId, 'applicant', applicantId);
    }
    tx.feed.publish(
      agentId,
      'application',
      id,
      status === 'draft' ? 'private' : 'shared',
    );
    if (status === 'draft') {
      continue;
    }
    const original = replaces && batch.stored.get(replaces);
    if (original && original.status !== 'draft') {
      await markReplaced(tx, original, id);
    }
    if (batch.attachments.hasAllOf(application)) {
      complete.push(application.row);
    }
  }
  lineUp(tx, batch.lines, complete);
}

const howToRetry = (held?: Application) =>
  held && canRetry(held)
    ? `This application is in error. To retry it, send it as queued with attempt ${held.attempt + 1}.`
    : undefined;

const saveSet: Apply<Application> = async (tx, viewer, sent) => {
  const batch = await openBatch(tx, viewer, sent);
  const refusals: Refusals = new Map();
  const serverWins = new Map<string, ErrorCode>();
  const captured: Captured[] = [];
  for (const application of sent) {
    const verdict = judge(application, batch);
    if (verdict instanceof Refusal) {
      refusals.set(application.id, verdict);
    } else if ('serverWins' in verdict) {
      serverWins.set(application.id, verdict.serverWins);
    } else if ('retry' in verdict) {
      await retryApplication(tx, verdict.retry, application.attempt);
    } else {
      captured.push(verdict);
      if (verdict.unknownKeys.length > 0) {
        refusals.set(
          application.id,
          remark(
            `answers: The form has no field ${verdict.unknownKeys.join(', ')}`,
          ),
        );
      }
    }
  }
  await store(tx, batch, captured);

  const held = byId(
    serverWins.size > 0
      ? await loadApplications(tx, [...serverWins.keys()])
      : [],
  );
  serverWins.forEach((code, id) =>
    refusals.set(id, new Refusal(code, howToRetry(held.get(id)), held.get(id))),
  );
  return refusals;
};

/** A copy goes alone and after the rest, so that it sees what became of its original. */
export const saveApplications: Apply<Application> = async (
  tx,
  viewer,
  sent,
) => {
  const rest = sent.filter(application => !originalOf(application));
  const refusals =
    rest.length > 0 ? [...(await saveSet(tx, viewer, rest))] : [];
  for (const copy of sent.filter(originalOf)) {
    refusals.push(
      ...(await saveSet(tx, viewer, [await pastDrafts(tx, viewer, copy)])),
    );
  }
  return new Map(refusals);
};
