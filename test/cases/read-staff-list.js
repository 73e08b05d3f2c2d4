// node test/cases/read-staff-list.js FILE prints what the staff import reads from a file.
import { readFileSync } from 'node:fs';
import { decodeFile } from '@tallydoor/functions/core/decodeFile.js';
import { newMember } from '@tallydoor/functions/domain/members.js';
import { codeOfRefusal } from '@tallydoor/functions/domain/refusal.js';
import { readStaffList } from '@tallydoor/functions/staffImport/readStaffList.js';
import { pick } from 'es-toolkit';

const FIELDS = ['name', 'email', 'role', 'branch', 'hourly_rate', 'base_salary', 'joined'];
const REFUSALS = JSON.parse(
  readFileSync(new URL('../../localization/locales/en/refusals.json', import.meta.url)),
);

async function read(path) {
  const { rows, problems } = await readStaffList(decodeFile(readFileSync(path, 'base64')));
  // Each row is shown as it would add a new person.
  const { role } = newMember({});
  return { rows: rows.map((row) => pick({ ...row, role: row.role ?? role }, FIELDS)), problems };
}

const wholeFileRefused = (error) => ({
  rows: [],
  problems: [{ line: 1, message: REFUSALS[codeOfRefusal(error)] }],
});

console.log(JSON.stringify(await read(process.argv[2]).catch(wholeFileRefused), null, 2));
