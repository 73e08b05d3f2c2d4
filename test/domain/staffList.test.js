import { readFileSync } from 'node:fs';
import { codeOfRefusal } from '@tallydoor/functions/domain/refusal.js';
import { readStaffList } from '@tallydoor/functions/staffImport/readStaffList.js';
import { range, sortBy, uniq } from 'es-toolkit';
import writeWorkbook from 'write-excel-file/node';

const HEADER = ['name', 'email', 'role', 'branch', 'hourly_rate', 'base_salary', 'joined'];
const AYSE = {
  name: 'Ayşe Çelik',
  email: 'ayse@example.com',
  role: 'manager',
  branch: 'Üsküdar',
  hourly_rate: 98.5,
  base_salary: 27400.75,
  joined: '2025-11-17',
};
const CLEAN = `${HEADER}\n${Object.values(AYSE)}`;

const readList = (content, options) => readStaffList(Buffer.from(content), options);
const refusalOf = (content) => readList(content).catch(codeOfRefusal);

/** What each cell of one column is read as, or its problem. */
async function readColumn(field, ...cells) {
  const lines = cells.map((cell, index) => `P;p${index}@example.com;${cell}`);
  const { rows, problems } = await readList([`name;email;${field}`, ...lines].join('\n'));
  return sortBy([...rows, ...problems], ['line']).map((one) => one.message ?? one[field]);
}

test.each(
  Object.entries({
    clean: CLEAN,
    'with tabs and old line ends': CLEAN.replaceAll(',', '\t').replace('\n', '\r'),
    'with a title, a line of units and a total': `\uFEFFsep=,\r\nStaff, 2026\r\n\r\n${CLEAN.replace('\n', '\n,,,,(TRY),(TRY),\n')}\n,,,\nTotal,,,,98.5,27400.75,`,
    'in Turkish':
      'SIRA;ADI;SOYADI;E-POSTA;YETKİ;ŞUBE;SAATLİK ÜCRET (TL);MAAŞ;İŞE GİRİŞ TARİHİ\n1;Ayşe;Çelik;AYSE@example.com;YÖNETİCİ;Üsküdar;98,50;27.400,75 TL;17 Kasım 2025',
    'typed with spaces and quotes': `${HEADER.join(', ')}\n"Ayşe\u00A0Çelik", Ayşe <ayse@example.com>, Manager, "Üsküdar", ₺98.50, "27,400.75", "Nov 17th, 2025"`,
  }),
)('a list %s gives the same person', async (_, content) => {
  expect(await readList(content)).toMatchObject({ rows: [AYSE], problems: [] });
});

test('a workbook gives the same person, from the sheet that holds the list', async () => {
  const cells = Object.values({
    ...AYSE,
    joined: { value: new Date(AYSE.joined), format: 'dd/mm/yyyy' },
  });
  const sheets = [
    { sheet: 'Notes', data: [['Read me']] },
    { sheet: 'Staff', data: [['Staff'], [], HEADER, cells] },
  ];
  expect(await readList(await writeWorkbook(sheets).toBuffer())).toMatchObject({
    rows: [{ ...AYSE, line: 4 }],
    problems: [],
  });
});

test.each([
  [
    'Horilla',
    'Badge ID,First Name,Last Name,Email,Job Role,Reporting Manager\n7,Ayşe Nur,Çelik,ayse@example.com,Manager,Ali',
  ],
  [
    'OrangeHRM',
    'first_name,middle_name,last_name,date_of_birth,work_email,other_email\nAyşe,Nur,Çelik,1990-01-01,ayse@example.com,home@example.com',
  ],
  ['TimeOff.Management', 'email,lastname,name,department\nayse@example.com,Çelik,Ayşe Nur,Sales'],
])('the layout of %s is understood', async (_, content) => {
  expect((await readList(content)).rows).toMatchObject([
    { name: 'Ayşe Nur Çelik', email: AYSE.email, role: null, joined: null },
  ]);
});

test('the whole column says whether the day or the month comes first', async () => {
  const unclear = expect.stringContaining('the day or the month may come first');
  expect(await readColumn('joined', '04/05/2026', '13/05/2026')).toEqual([
    '2026-05-04',
    '2026-05-13',
  ]);
  expect(await readColumn('joined', '4/5/26', '5/13/26')).toEqual(['2026-04-05', '2026-05-13']);
  expect(await readColumn('joined', '04/05/2026', '05/05/2026', '04.05.2026')).toEqual([
    unclear,
    '2026-05-05',
    '2026-05-04',
  ]);
  expect((await readColumn('joined', '04/05/2026', '13/05/2026', '05/13/2026'))[0]).toEqual(
    unclear,
  );
});

test('dates are read in their usual spellings, and impossible ones are not', async () => {
  const spellings = [
    '2026/3/5',
    '2026.03.05',
    '20260305',
    '2026-03-05 00:00:00',
    '5-Mar-26',
    '5 March 2026',
    'Thursday, March 5, 2026',
    '5.3.26',
    '46086',
  ];
  expect(uniq(await readColumn('joined', ...spellings))).toEqual(['2026-03-05']);
  for (const problem of await readColumn(
    'joined',
    '31.02.2026',
    '03.16.2026',
    '2026',
    'March 2026',
  )) {
    expect(problem).toContain('is not a date');
  }
});

test('a mark before three digits is read only when the file shows what it means', async () => {
  expect(await readColumn('base_salary', '31.250', '900,5')).toEqual([31250, 900.5]);
  expect(await readColumn('base_salary', '31,250', '1,200,000', '1 250', "1'250.50")).toEqual([
    31250, 1200000, 1250, 1250.5,
  ]);
  expect((await readColumn('base_salary', '31.250'))[0]).toContain('decimals or for thousands');
  for (const problem of await readColumn('base_salary', '-5', '12k', '1 2', '1.2.3')) {
    expect(problem).toContain('is not an amount');
  }
});

test('a problem names the line of the file, also after a cell of several lines', async () => {
  const { problems } = await readList(
    'name,email,hourly_rate,notes\n\nA,a@example.com,1,"two\r\nlines"\nB,b@example.com,14,50,note\nC,A@example.com',
  );
  expect(problems).toEqual([
    { line: 5, message: expect.stringContaining('more cells than the header') },
    { line: 6, message: 'This e-mail address is already on line 3.' },
  ]);
});

test('unknown headings are named as the problem, and can be matched by hand', async () => {
  const content = 'Wer,Adresse\nAda,ada@example.com';
  expect((await readList(content)).problems).toEqual([
    { line: 1, message: expect.stringContaining('No column') },
  ]);
  expect((await readList(content, { fields: ['name', 'email'] })).rows).toMatchObject([
    { name: 'Ada' },
  ]);
});

test('a file that cannot be read is refused with its cause', async () => {
  const rows = (count) =>
    `name,email\n${range(count)
      .map((number) => `P,p${number}@example.com\n`)
      .join('')}`;
  expect((await readList(rows(10_000))).rows).toHaveLength(10_000);
  expect(await refusalOf(rows(10_001))).toBe('list-too-long');
  expect(await refusalOf(Buffer.from(CLEAN, 'latin1'))).toBe('list-not-utf8');
  expect(await refusalOf(Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'))).toBe('list-not-utf8');
  expect(await refusalOf(readFileSync('assets/badge.png'))).toBe('list-format');
  expect(await refusalOf(`${CLEAN}\n"Ali,ali@example.com`)).toBe('list-open-quote');
  expect(await refusalOf('')).toBe('list-without-people');
});
