import {toAsciiDigits} from './digits';

/** What two spellings of one ID number share. Leading zeros count. */
export const idNumberKey = (idNumber: string) =>
  toAsciiDigits(idNumber.replace(/[^\p{L}\p{M}\p{N}]/gu, ''))
    .normalize('NFKC')
    .toUpperCase();
