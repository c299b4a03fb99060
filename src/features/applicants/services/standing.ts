import {
  canRetry,
  isAccepted,
  wasNeedless,
} from '@vereda/domain/applications/status';
import {currentVersion} from '@vereda/domain/forms/versions';
import type {Application} from '@vereda/domain/records/application';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import type {Product} from '@vereda/domain/records/product';
import type {Records} from '@core/records/Records';

export const isOnOffer = (
  product: Product | undefined,
  templates: readonly FormTemplate[],
) => Boolean(product?.active && currentVersion(templates, product.id));

/** Why the server said no for good to an application that it has never accepted. */
export function refusalOf(records: Records, {id, status}: Application) {
  const {item, theirs} = records.entry('application', id) ?? {};
  const wasAccepted =
    theirs && 'answers' in theirs && isAccepted(theirs.status);
  return status === 'queued' && item?.isRefused && !wasAccepted
    ? item.lastError
    : undefined;
}

/** A refused copy never took its original's place, so its own copy has to. */
export const idToReplace = (records: Records, application: Application) =>
  (refusalOf(records, application) && application.replaces) || application.id;

/** Whether another application can still take this one's place without a second account. */
function isReplaceable(records: Records, application: Application) {
  const {status, replacedBy} = application;
  const hasStopped =
    status === 'declined' ||
    status === 'error' ||
    Boolean(refusalOf(records, application));
  return hasStopped && !replacedBy && !wasNeedless(application);
}

// Today asks about every failed application, and few applications are copies.
const copiesAmong = new WeakMap<readonly Application[], Application[]>();

function copiesOf(records: Records, id: string) {
  const all = records.all('application');
  const copies = copiesAmong.get(all) ?? all.filter(({replaces}) => replaces);
  copiesAmong.set(all, copies);
  return copies.filter(({replaces}) => replaces === id);
}

const sentCopyOf = (records: Records, id: string) =>
  copiesOf(records, id).find(
    copy =>
      copy.status !== 'draft' &&
      !wasNeedless(copy) &&
      !refusalOf(records, copy),
  );

/** What has gone ahead in the place of an unsent application: a copy, or its original. */
export function rivalOf(records: Records, {id, replaces = id}: Application) {
  const original = records.get('application', replaces);
  const isOriginalOpen =
    original &&
    original.status !== 'draft' &&
    !isReplaceable(records, original);
  return (
    sentCopyOf(records, replaces) ?? (isOriginalOpen ? original : undefined)
  );
}

/** Where a submitted application stands among its copies, and what may be done about it. */
export function standingOf(records: Records, application: Application) {
  const refusal = refusalOf(records, application);
  const successor = refusal
    ? rivalOf(records, application)
    : sentCopyOf(records, application.id);
  const copies = copiesOf(records, idToReplace(records, application));
  const isCurable = !successor && isReplaceable(records, application);
  // Correcting a failure finishes work in hand, but trying again after a decline is new business.
  const isStillSold =
    application.status !== 'declined' ||
    isOnOffer(
      records.get('product', application.productId),
      records.all('formTemplate'),
    );
  return {
    refusal,
    successor,
    mayRetry: isCurable && canRetry(application),
    mayCopy: isCurable && isStillSold && !copies.some(wasNeedless),
    draftCopy: copies.find(({status}) => status === 'draft'),
  };
}

/** The refused applications that this copy corrects, which need no longer wait in the queue. */
export const refusedBefore = (records: Records, {replaces}: Application) =>
  records
    .all('application')
    .filter(
      each =>
        refusalOf(records, each) && idToReplace(records, each) === replaces,
    );
