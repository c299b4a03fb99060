import {Readable} from 'node:stream';
import {stringify} from 'csv-stringify/sync';
import type {NumberFormat} from '@vereda/domain/records/institution';
import {
  usesDecimalComma,
  withDecimalMark,
  type Cell,
  type Table,
} from './table';

/** Words that no spreadsheet takes for a formula, a number or a date. */
const PLAIN_WORDS =
  /^(?!(true|false|verdadero|falso) *$)\p{L}[\p{L}\p{M} .'’()%/-]*$/iu;

// Excel takes 255 characters in one literal. A piece also ends at each separator, so
// that no formula starts there when the file is opened with the wrong one.
const PIECES = /[^,;]{0,100}[,;]|[^,;]{1,100}/gu;

/**
 * CSV has no types, and quotes do not stop a spreadsheet from guessing one. A literal,
 * ="0012", does. A leading apostrophe would too, but it stays in the cell.
 */
function asText(text: string) {
  const line = text.replace(/\p{Cc}+/gu, ' ');
  if (PLAIN_WORDS.test(line)) {
    return line;
  }
  const literals = line
    .match(PIECES)
    ?.map(piece => `"${piece.replaceAll('"', '""')}"`);
  return `=${literals?.join('&')}`;
}

function fieldOf(cell: Cell, numberFormat: NumberFormat) {
  if (!cell) {
    return '';
  }
  if (typeof cell === 'string') {
    return asText(cell);
  }
  switch (cell.type) {
    case 'number':
      return withDecimalMark(cell.value, numberFormat);
    case 'longNumber':
      return asText(withDecimalMark(cell.value, numberFormat));
    default:
      return cell.value;
  }
}

/** Reads a page only once the one before has been taken. */
export function toCsv({headings, pages}: Table, numberFormat: NumberFormat) {
  const delimiter = usesDecimalComma(numberFormat) ? ';' : ',';
  const linesOf = (rows: Cell[][], bom = false) =>
    stringify(
      rows.map(row => row.map(cell => fieldOf(cell, numberFormat))),
      {delimiter, record_delimiter: 'windows', bom},
    );

  async function* chunks() {
    // Without the mark, Excel does not read the file as UTF-8.
    yield linesOf([headings], true);
    for await (const rows of pages) {
      yield linesOf(rows);
    }
  }
  return Readable.from(chunks(), {objectMode: false});
}
