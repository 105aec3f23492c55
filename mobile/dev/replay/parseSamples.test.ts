import { parseSamples } from './parseSamples';

const HEADER = 'type,startsAt,endsAt,receivedAt,value';
const ROW = 'steps,2026-06-15T08:00:00Z,2026-06-15T08:10:00Z,2026-06-15T09:00:00Z,800';
const SAMPLE = {
  type: 'steps',
  startsAt: Date.parse('2026-06-15T08:00Z'),
  endsAt: Date.parse('2026-06-15T08:10Z'),
  receivedAt: Date.parse('2026-06-15T09:00Z'),
  value: 800,
};

test.each([
  ['plain text', `${HEADER}\n${ROW}\n`],
  ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['spaces', `${HEADER}\n${ROW}`.replaceAll(',', ' , ')],
  ['upper case', `${HEADER}\n${ROW}`.toUpperCase()],
  ['lower case', `${HEADER}\n${ROW}`.toLowerCase()],
  ['quotes', `${HEADER}\n"${ROW.replaceAll(',', '","')}"`],
  ['empty rows', `${HEADER}\n\n${ROW}\n,,,,\n  \n`],
  ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['an extra column', `source,${HEADER}\nwatch,${ROW}`],
  ['an offset', `${HEADER}\n${ROW.replace('08:00:00Z', '10:00:00+02:00')}`],
])('reads a file with %s', (_, csv) => {
  expect(parseSamples(Buffer.from(csv))).toEqual([SAMPLE]);
});

test.each([
  [ROW.replace('steps', 'cycling'), /line 4: type/],
  [ROW.replace('2026-06-15T08:00:00Z', '15/06/2026'), /line 4: startsAt/],
  [ROW.replace('2026-06-15T09', '2026-02-30T09'), /line 4: receivedAt/],
  [ROW.replace('08:10', '07:10'), /line 4: endsAt .* before startsAt/],
  [ROW.replace('800', '-1'), /line 4: value/],
  [ROW.replace('800', ''), /line 4: value/],
  [ROW.replace('2026-06-15T09', '2226-06-15T09'), /line 4: .*20 years/],
  [ROW.replace(',800', ''), /line 4/],
  [ROW.replaceAll(',', ';').replace('800', '800,5'), /line 4/],
])('names the line of the bad row %s', (badRow, expectedMessage) => {
  expect(() => parseSamples(`${HEADER}\r\n${ROW}\r\n\r\n${badRow}\r\n`)).toThrow(expectedMessage);
});

test('names a column that the header lacks', () => {
  expect(() => parseSamples(`type,startsAt,endsAt,value\n`)).toThrow(/line 1: .* no receivedAt/);
});

test('refuses an empty file, as a failed export leaves', () => {
  expect(() => parseSamples('')).toThrow(/line 1: the header/);
});
