import {readFileSync} from 'node:fs';
import {SPREADSHEET_LIMITS} from '../../src/models/spreadsheet';
import {parseQuantity} from '../../src/services/csv/parseQuantity';
import {
  createNumberedCodes,
  createServices,
  getPartCodes,
} from '../support/factories';
import {importCsv, pickFields, planCsv} from '../support/spreadsheets';

let services;
beforeEach(async () => {
  services = await createServices();
});

const CLEAN =
  'Part Number,Description,Qty\nC1,"10µF, 50 V",5\n0395016006,Terminal block,12\n';

test.each([
  ['nothing unusual', CLEAN],
  [
    'semicolons',
    'Part Number;Description;Qty\nC1;10µF, 50 V;5\n0395016006;Terminal block;12',
  ],
  [
    'tabs',
    'Part Number\tDescription\tQty\nC1\t10µF, 50 V\t5\n0395016006\tTerminal block\t12',
  ],
  [
    'a sep= line',
    'sep=|\nPart Number|Description|Qty\nC1|10µF, 50 V|5\n0395016006|Terminal block|12',
  ],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['CR', CLEAN.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN.replace('\n', '\r\n')],
  ['a UTF-8 byte order mark', `\ufeff${CLEAN}`],
  ['UTF-16LE', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
  [
    'a title with other separators',
    `Stock; lab; bench; 2027\nName\n\n${CLEAN}`,
  ],
  ['blank rows', `\n,,\n${CLEAN.replaceAll('\n', '\n\n , ,\n')}`],
  [
    'Portuguese capitals',
    CLEAN.replace('Part Number,Description,Qty', 'CÓDIGO,DESCRICAO,qtde.'),
  ],
  [
    'stray spaces',
    ' Part Number , Description , Qty \n C1 , "10µF, 50 V" , 5 \n0395016006 ,Terminal block, 12',
  ],
  [
    'no-break spaces',
    CLEAN.replaceAll(' ', '\u00a0').replace('C1', '\u00a0C1'),
  ],
  ['a line break in a quoted cell', CLEAN.replace(', 50', ',\r\n50')],
  [
    'a code kept as a text formula',
    CLEAN.replace('0395016006', '="0395016006"'),
  ],
  ['trailing separators', CLEAN.replaceAll('\n', ',,\n')],
])('a file with %s gives the same items', async (_name, content) => {
  const {items, skippedRows} = await importCsv(services, content);

  expect(pickFields(items, 'partCode', 'description', 'quantity')).toEqual([
    ['0395016006', 'Terminal block', 12],
    ['C1', '10µF, 50 V', 5],
  ]);
  expect(skippedRows).toEqual([]);
});

test('reads a Western file in that encoding', async () => {
  const {items} = await importCsv(services, Buffer.from(CLEAN, 'latin1'), {
    encoding: 'windows-1252',
  });

  expect(items[1].description).toBe('10µF, 50 V');
});

test('a Portuguese file imports a thousand pieces that a value search finds', async () => {
  await importCsv(services, 'Código;Descrição;Qtd\nR1;4,7k;1.000');

  expect(
    (await services.repository.searchItems('4k7', 50)).items,
  ).toMatchObject([{partCode: 'R1', quantity: 1000}]);
});

test.each(['NE555,Drawer,10\nLM358,Box,4', 'NE555;4,7k;10\nLM358;2,2k;4'])(
  'without a header, the first row of %j is kept',
  async content => {
    const {items} = await importCsv(services, content, {
      columns: {partCode: 0, quantity: 2},
    });

    expect(pickFields(items, 'partCode', 'quantity')).toEqual([
      ['LM358', 4],
      ['NE555', 10],
    ]);
  },
);

test('a file with one column keeps its decimal commas', async () => {
  expect(getPartCodes(await importCsv(services, 'Value\n4,7k\n10k'))).toEqual([
    '4,7k',
    '10k',
  ]);
});

test('quoted cells stay whole in a file of many chunks', async () => {
  const codes = createNumberedCodes(4000);
  const content = [
    'Code,Notes',
    ...codes.map(code => `${code},"${'line one, '.repeat(9)}\n""two"""`),
    ',last',
  ].join('\n');

  const {newParts, skippedRows} = await planCsv(services, content);

  expect(newParts.map(part => part.fields.partCode)).toEqual(codes);
  expect(skippedRows).toMatchObject([{lineNumber: 8002}]);
});

test.each([
  ['a workbook', Buffer.from([0x50, 0x4b, 3, 4, 0]), {code: 'workbookFile'}],
  [
    'a backup',
    readFileSync('test/fixtures/backup-format-1.json'),
    {code: 'backupFile'},
  ],
  [
    'an image',
    Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]),
    {code: 'binaryFile'},
  ],
  ['an empty file', '', {code: 'emptyFile'}],
  ['a header alone', 'Code,Qty\n', {code: 'emptyFile'}],
  [
    'an unclosed quote',
    'Code,Qty\nA,1\n"B,2\nC,3',
    {code: 'unclosedQuote', lineNumber: 3},
  ],
  [
    'an unclosed quote before a quoted cell',
    'Code,Qty\n"B,2\n"C",3',
    {code: 'unclosedQuote', lineNumber: 2},
  ],
  [
    'Western text read as UTF-8',
    Buffer.from(CLEAN, 'latin1'),
    {code: 'wrongEncoding', lineNumber: 2},
  ],
  [
    'too many bytes',
    Buffer.alloc(SPREADSHEET_LIMITS.fileBytes + 1, 'a'),
    {code: 'fileTooLarge'},
  ],
  [
    'too many rows',
    `Code,Qty\n${'A,1\n'.repeat(SPREADSHEET_LIMITS.rowCount + 1)}`,
    {code: 'tooManyRows'},
  ],
  [
    'too many columns',
    'a,'.repeat(SPREADSHEET_LIMITS.columnCount + 1),
    {code: 'tooManyColumns'},
  ],
])('refuses %s', async (_name, content, problem) => {
  await expect(planCsv(services, content)).rejects.toMatchObject({problem});
});

test.each([
  ['5', ',', 5],
  ['5.0', ';', 5],
  ['5,0', ',', 5],
  ['25 pcs', ',', 25],
  ['3 peças', ';', 3],
  ['1 000', ',', 1000],
  ['1.000', ';', 1000],
  ['1,000', ',', 1000],
  ['1,000', '\t', 1000],
  ['1.200,00', ';', 1200],
  ['', ',', null],
  ['1.000', ',', 'ambiguousQuantity'],
  ['1,000', ';', 'ambiguousQuantity'],
  ['2.5', ',', 'fractionalQuantity'],
  ['1/2', ',', 'invalidQuantity'],
  ['5k', ',', 'invalidQuantity'],
  ['many', ',', 'invalidQuantity'],
  ['-3', ',', 'negativeQuantity'],
  ['1000000', ',', 'quantityTooLarge'],
])(
  'the quantity "%s" in a file separated by %j reads as %s',
  (cell, delimiter, expected) => {
    expect(parseQuantity(cell, delimiter)).toBe(expected);
  },
);
