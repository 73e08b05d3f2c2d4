// Reads the board and the directory as the app does.
import { findAll } from '@tallydoor/functions/core/documents.js';
import { EMPTY_LINE } from '@tallydoor/functions/domain/boardLine.js';
import { liveStatusAt } from '@tallydoor/functions/domain/hours/liveStatus.js';
import { entriesOf, unpackLine } from '@tallydoor/functions/domain/pageFormat.js';
import { read } from './server.js';

export const readEntries = async (pages, unpack) =>
  (await findAll(pages)).flatMap((page) => entriesOf(page, unpack));

export const storedLine = async ({ docs }, person) =>
  (await readEntries(docs.board, unpackLine)).find(({ id }) => id === person.id);

export async function storedStatus(company, person, now) {
  const statusOf = liveStatusAt(now, await read(company.docs.company));
  return statusOf((await storedLine(company, person)) ?? EMPTY_LINE);
}
