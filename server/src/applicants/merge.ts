import type {Applicant} from '@vereda/domain/records/applicant';
import {isOlderEdit} from '@vereda/domain/sync/edits';

const DETAILS = [
  'fullName',
  'idNumber',
  'phone',
  'address',
  'lat',
  'lng',
] as const;

/**
 * The latest details win, and so does the latest consent, each by its own stamp.
 * Gives nothing when what was sent wins neither.
 */
export function mergeEdit(
  sent: Applicant,
  senderId: string,
  before?: Applicant,
) {
  const {fullName, idNumber, phone, address, lat, lng, edit, updatedAt} = sent;
  const edited = {
    fullName,
    idNumber,
    phone,
    address,
    lat,
    lng,
    edit,
    updatedAt,
  };
  const isStale = before && isOlderEdit(sent, before);
  const isNewConsent = (sent.consentAt ?? '') > (before?.consentAt ?? '');
  if (isStale && !isNewConsent) {
    return undefined;
  }
  return {
    ...(isStale ? {...edited, ...before} : {...before, ...edited}),
    ...(isNewConsent && {
      consentAt: sent.consentAt,
      consentText: sent.consentText,
      consentBy: senderId,
    }),
  };
}

/** An edit of a copy, with the present details wherever it left the copy's alone. */
export const rebaseEdit = (
  sent: Applicant,
  copy: Applicant,
  present: Applicant,
): Applicant => ({
  ...sent,
  ...Object.fromEntries(
    DETAILS.filter(key => sent[key] === copy[key]).map(key => [
      key,
      present[key],
    ]),
  ),
});
