import {parseNumber} from '@vereda/domain/numbers/parse';
import type {NumberFormat} from '@vereda/domain/records/institution';

/** NaN, which every schema refuses, for anything but a whole number. */
export const wholeNumber = (typed: string, format: NumberFormat) =>
  Number(parseNumber(typed, format, 0).decimal);
