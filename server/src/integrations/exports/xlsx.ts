import {once} from 'node:events';
import {join} from 'node:path';
import {Worker} from 'node:worker_threads';
import type {Cell as SheetCell} from 'write-excel-file/node';
import type {NumberFormat} from '@vereda/domain/records/institution';
import {Refusal} from '@vereda/domain/wire/errors';
import {withDecimalMark, type Cell, type Table} from './table';

/** A workbook is built in memory. */
export const MAX_XLSX_ROWS = 10_000;
const MAX_XLSX_CELLS = 250_000;

const WIDTH = {least: 10, most: 48, margin: 4};

export function checkFitsWorkbook({headings, rowCount}: Table) {
  const most = Math.min(
    MAX_XLSX_ROWS,
    Math.floor(MAX_XLSX_CELLS / headings.length),
  );
  if (rowCount > most) {
    throw new Refusal(
      'too_large',
      `This workbook can hold ${most} rows at most. Choose fewer days, or CSV.`,
    );
  }
}

function sheetCellOf(cell: Cell, numberFormat: NumberFormat): SheetCell {
  if (!cell) {
    return null;
  }
  // The text format keeps it text when someone edits the cell, too.
  if (typeof cell === 'string') {
    return {value: cell, format: '@'};
  }
  const {type, value} = cell;
  switch (type) {
    case 'id':
      return sheetCellOf(value, numberFormat);
    case 'longNumber':
      return sheetCellOf(withDecimalMark(value, numberFormat), numberFormat);
    case 'number':
      return {
        value: Number(value),
        format: `#,##0${value.replace(/^-?\d+/, '').replace(/\d/g, '0')}`,
      };
    case 'day':
      return {value: new Date(value), format: 'yyyy-mm-dd'};
    case 'time':
      // A sheet has no zones: it shows the clock reading that is stored as UTC.
      return {
        value: new Date(`${value.replace(' ', 'T')}Z`),
        format: 'yyyy-mm-dd hh:mm',
      };
  }
}

function widthOf(cells: Cell[]) {
  const longest = cells.reduce(
    (most, cell) =>
      Math.max(
        most,
        (typeof cell === 'string' ? cell : (cell?.value ?? '')).length,
      ),
    WIDTH.least,
  );
  return Math.min(longest + WIDTH.margin, WIDTH.most);
}

async function sendSheet(
  thread: Worker,
  {headings, pages}: Table,
  numberFormat: NumberFormat,
  sheet: string,
) {
  const rows: Cell[][] = [];
  thread.postMessage({
    rows: [headings.map(value => ({value, fontWeight: 'bold'}))],
  });
  for await (const page of pages) {
    rows.push(...page);
    thread.postMessage({
      rows: page.map(row => row.map(cell => sheetCellOf(cell, numberFormat))),
    });
  }
  const columns = headings.map((heading, place) => ({
    width: widthOf([heading, ...rows.map(row => row[place])]),
  }));
  thread.postMessage({options: {sheet, stickyRowsCount: 1, columns}});
}

/** A large one takes seconds with no pause, so it is built in a thread of its own. */
export async function toXlsx(
  table: Table,
  numberFormat: NumberFormat,
  sheet: string,
) {
  const thread = new Worker(join(__dirname, 'workbookThread.js'));
  try {
    const [[workbook]] = await Promise.all([
      once(thread, 'message'),
      sendSheet(thread, table, numberFormat, sheet),
    ]);
    return Buffer.from(workbook);
  } finally {
    await thread.terminate();
  }
}
