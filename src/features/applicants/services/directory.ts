import type {Applicant} from '@vereda/domain/records/applicant';
import {idNumberKey} from '@vereda/domain/text/idNumber';
import {foldText} from '@vereda/domain/text/search';

const SHORTEST_WHOLE_PHONE = 7;

interface SearchKeys {
  idNumber: string;
  /** Without the zero that is dialled only within the country. */
  phone: string;
  all: string;
}

// Folding is most of a search's cost, and a record is replaced rather than changed.
const foldedKeys = new WeakMap<Applicant, SearchKeys>();

const wordsOf = (text: string) =>
  foldText(text).split(' ').map(idNumberKey).filter(Boolean);

function keysOf(applicant: Applicant) {
  let keys = foldedKeys.get(applicant);
  if (!keys) {
    const name = idNumberKey(foldText(applicant.fullName));
    const idNumber = idNumberKey(applicant.idNumber);
    const phone = idNumberKey(applicant.phone);
    keys = {
      idNumber,
      phone: phone.replace(/^0+/, ''),
      all: `${name} ${idNumber} ${phone}`,
    };
    foldedKeys.set(applicant, keys);
  }
  return keys;
}

export const prepareSearch = (applicants: Applicant[]) =>
  applicants.forEach(keysOf);

/** Matches a name's words in any order, and an ID or phone however it is spaced. */
export function applicantMatcher(query: string) {
  const words = wordsOf(query);
  const number = /^0*(\d+)$/.exec(words.join(''));
  const parts = number ? [number[0]] : words;
  const dialled = number?.[1] ?? '';

  // Either the query or the record may lack the country's code.
  const isSamePhone = (phone: string) =>
    Math.min(phone.length, dialled.length) >= SHORTEST_WHOLE_PHONE &&
    (dialled.endsWith(phone) || phone.endsWith(dialled));

  return (applicant: Applicant) =>
    parts.every(part => keysOf(applicant).all.includes(part)) ||
    isSamePhone(keysOf(applicant).phone);
}

export function holderOfIdNumber(
  applicants: readonly Applicant[],
  idNumber: string,
) {
  const key = idNumberKey(idNumber);
  return key
    ? applicants.find(applicant => keysOf(applicant).idNumber === key)
    : undefined;
}

/** In the order given, except that the holder of that very ID number comes first. */
export function findApplicants(
  applicants: readonly Applicant[],
  query: string,
) {
  const matches = applicantMatcher(query);
  const found = applicants.filter(each => !each.erased && matches(each));
  const holder = holderOfIdNumber(found, query);
  return holder ? [holder, ...found.filter(each => each !== holder)] : found;
}
