import {text as readText} from 'node:stream/consumers';
import fc from 'fast-check';
import {readSheet} from 'read-excel-file/node';
import {toCsv} from '@vereda/server/integrations/exports/csv';
import {numberCell} from '@vereda/server/integrations/exports/table';
import {toXlsx} from '@vereda/server/integrations/exports/xlsx';

const tableOf = cells => ({
  headings: ['Value'],
  pages: [cells.map(cell => [cell])],
});

async function csvField(cell, numberFormat = '1,234.56') {
  const [, line] = (await readText(toCsv(tableOf([cell]), numberFormat))).split(
    '\r\n',
  );
  return line.startsWith('"') ? line.slice(1, -1).replaceAll('""', '"') : line;
}

const reopened = async cells =>
  (
    await readSheet(await toXlsx(tableOf(cells), '1.234,56', 'Sheet'), {
      trim: false,
    })
  )
    .slice(1)
    .flat();

const MISREAD = [
  '=1+1',
  '+57 310',
  '-2+3',
  '@SUM(A1)',
  '000123',
  '12345678901234567890',
  '1E5',
  '1-2',
  'MAR-01',
  'true',
  '50%',
  ' =1',
];

it.each(MISREAD)('writes %j to CSV as a literal', async value => {
  expect(await csvField(value)).toBe(`="${value}"`);
});

it('writes any text to CSV as plain words, or as literals that join to it and start no formula', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({
        unit: fc.constantFrom(...'añ 1"&=+@,;(🌱'),
        minLength: 1,
        maxLength: 400,
        size: 'max',
      }),
      async value => {
        const field = await csvField(value);
        const pieces = Array.from(
          field.matchAll(/"((?:[^"]|"")*)"/g),
          ([, piece]) => piece.replaceAll('""', '"'),
        );
        expect(field).toMatch(/^([añ][añ (]*|="([^"]|"")*"(&"([^"]|"")*")*)$/);
        expect(field).not.toMatch(/[,;][=+@]/);
        expect(pieces.join('') || field).toBe(value);
        expect(pieces.filter(piece => piece.length > 255)).toEqual([]);
      },
    ),
  ));

it('writes numbers to CSV with the institution’s decimal mark, and every digit', async () => {
  expect(await csvField(numberCell('-1250.50'))).toBe('-1250.50');
  expect(await csvField(numberCell('1250.50'), '1 234,56')).toBe('1250,50');
  expect(await csvField(numberCell('123456789012345678.5'), '1.234,56')).toBe(
    '="123456789012345678,"&"5"',
  );
});

it('reads no further ahead than a slow downloader needs', async () => {
  let pagesRead = 0;
  async function* pages() {
    while (++pagesRead < 1000) {
      yield Array(1000).fill(['Vereda El Mesón, Garzón']);
    }
  }
  const chunks = toCsv({headings: [], pages: pages()}, '1,234.56').iterator();
  for (let taken = 0; taken < 3; taken++) {
    await chunks.next();
    await new Promise(setImmediate);
  }
  expect(pagesRead).toBeLessThan(20);
});

it('gives text back from a workbook as it was entered', async () => {
  const values = [
    ...MISREAD,
    'Peña & <Cía> "S.A."',
    '_x0041_',
    'two\nlines',
    '🌱',
  ];
  expect(await reopened(values)).toEqual(values);
});

it('keeps numbers as numbers in a workbook, until a digit would be lost', async () => {
  const values = ['-1250.50', '0', '999999999999999', '9007199254740993.25'];
  expect(await reopened(values.map(numberCell))).toEqual([
    -1250.5,
    0,
    999999999999999,
    '9007199254740993,25',
  ]);
});
