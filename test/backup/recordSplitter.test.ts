import fc from 'fast-check';
import {BACKUP_LIMITS, BackupFileError} from '../../src/models/backup';
import {RecordSplitter} from '../../src/services/backup/RecordSplitter';

/** Reassembles the object that the splitter reads from `bytes` in chunks. */
function splitDocument(bytes, chunkSize) {
  const splitter = new RecordSplitter();
  const entries = [];
  for (let start = 0; start < bytes.length; start += chunkSize) {
    entries.push(
      ...splitter.push(bytes.toString('latin1', start, start + chunkSize)),
    );
  }
  const members = new Map();
  for (const entry of [...entries, ...splitter.finish()]) {
    if (entry.type === 'elements') {
      members.get(entry.key).push(...entry.elements);
    } else {
      members.set(entry.key, entry.type === 'value' ? entry.value : []);
    }
  }
  return Object.fromEntries(members);
}

function readOutcome(read) {
  try {
    return {value: read()};
  } catch (error) {
    return {error};
  }
}

const punctuation = fc.constantFrom(...'{}[]",:\\ \n01e-');
const strings = fc.oneof(
  fc.string({unit: 'grapheme'}),
  fc.string({unit: punctuation}),
);
const values = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  strings,
  fc.dictionary(strings, strings, {maxKeys: 3}),
);
const documents = fc
  .tuple(
    fc.dictionary(strings, fc.oneof(values, fc.array(values)), {maxKeys: 4}),
    fc.constantFrom('', '  ', '\t', '\r\n'),
  )
  .map(([members, indent]) => JSON.stringify(members, null, indent));
const chunkSizes = fc.integer({min: 1, max: 200});

test('reads any JSON object as JSON.parse does, in chunks of any size', () => {
  fc.assert(
    fc.property(documents, chunkSizes, (text, chunkSize) => {
      expect(splitDocument(Buffer.from(text), chunkSize)).toEqual(
        JSON.parse(text),
      );
    }),
    {numRuns: 300},
  );
});

test('accepts a damaged document only if JSON.parse does', () => {
  fc.assert(
    fc.property(
      documents,
      fc.nat(),
      fc.nat(2),
      fc.string({unit: punctuation, maxLength: 2}),
      chunkSizes,
      (text, position, removedCount, inserted, chunkSize) => {
        const index = 1 + (position % text.length);
        const bytes = Buffer.from(
          text.slice(0, index) + inserted + text.slice(index + removedCount),
        );
        const expected = readOutcome(() => JSON.parse(bytes.toString()));

        expect(readOutcome(() => splitDocument(bytes, chunkSize))).toEqual(
          expected.error ? {error: expect.any(BackupFileError)} : expected,
        );
      },
    ),
    {numRuns: 1000},
  );
});

test('reads a long array whose strings hold braces and accents', () => {
  const records = Array.from({length: 10_000}, (_, index) => ({
    index,
    text: '}é'.repeat(index % 9),
  }));

  const members = splitDocument(
    Buffer.from(JSON.stringify({records})),
    200_000,
  );

  expect(members).toEqual({records});
});

test('skips a byte order mark that spans chunks', () => {
  expect(splitDocument(Buffer.from('\ufeff{"a":[1]}'), 1)).toEqual({a: [1]});
});

test('refuses bytes that are not UTF-8', () => {
  expect(() => splitDocument(Buffer.from('{"a":"é"}', 'latin1'), 9)).toThrow(
    'invalidJson',
  );
});

test('refuses a record above the size limit', () => {
  const bytes = Buffer.from(
    `{"a":["${'x'.repeat(BACKUP_LIMITS.recordBytes + 1)}`,
  );

  expect(() => splitDocument(bytes, 1024 * 1024)).toThrow('recordTooLarge');
});
