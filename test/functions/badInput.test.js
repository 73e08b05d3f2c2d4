import * as callables from '@tallydoor/functions/callables.js';
import { examine } from '@tallydoor/functions/domain/inputs/check.js';
import { readKioskCode, writeKioskCode } from '@tallydoor/functions/domain/kioskCode.js';
import { set } from 'es-toolkit/compat';
import * as fc from 'fast-check';
import refusals from '../../localization/locales/en/refusals.json';
import { emptyDatabase } from '../support/server.js';
import { playEveryCallable } from '../support/story.js';

const SEED = Number(process.env.SEED ?? 2026);

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '..',
    'a/b',
    '__proto__',
    'constructor',
    '\ud800',
    '2026-02-30',
    '9999-12-31',
    '1900-01-01',
    '2026-13',
    '24:00',
    '1e309',
    -1,
    1e21,
  ),
  fc.constantFrom(
    { toString: 1 },
    { constructor: 1 },
    [null],
    [[]],
    'x'.repeat(100_000),
    Array(20_000).fill('a'),
  ),
);

const pathsIn = (value, path = []) => [
  path,
  ...(value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => pathsIn(value[key], [...path, key]))
    : []),
];

/** Good input with one part, or the whole, replaced by junk. */
const spoiled = (input) =>
  fc
    .tuple(fc.constantFrom(...pathsIn(input)), junk)
    .map(
      ([path, value]) => set({ input: structuredClone(input) }, ['input', ...path], value).input,
    );

beforeAll(emptyDatabase);

test('malformed input to any callable gets a named refusal, and odd input never an internal error', async () => {
  const odd = [];
  await playEveryCallable(async (who, name, input) => {
    for (const bad of fc.sample(spoiled(input), { seed: SEED, numRuns: 30 })) {
      if (examine({ ...callables }[name].input, bad ?? {}).value) odd.push([who, name, bad]);
      else expect([name, (await who.call(name, bad)).error]).toEqual([name, 'invalid-input']);
    }
    // The login stays for the odd input.
    return name === 'deleteMyLogin' ? {} : who.must(name, input);
  });

  // These pass their schema, so they come last, where they cannot upset the story.
  for (const [who, name, input] of odd) {
    const { error } = await who.call(name, input);
    expect(error === undefined || error in refusals, `${name}: ${error}`).toBe(true);
  }
}, 600_000);

test('the code parser gives null or the very code, whatever the text', () => {
  const nearly = fc.array(
    fc.oneof(
      fc.constantFrom('v1', 'kiosk', '59000000', 'A'.repeat(22)),
      fc.string({ unit: 'binary' }),
    ),
    { maxLength: 5 },
  );
  const property = fc.property(nearly, (parts) => {
    const code = readKioskCode(parts.join('.'));
    expect(code === null || writeKioskCode(code) === parts.join('.')).toBe(true);
  });
  fc.assert(property, {
    seed: SEED,
    numRuns: 20_000,
    examples: [[['v1', 'kiosk', '59000000', 'A'.repeat(22)]]],
  });
});
