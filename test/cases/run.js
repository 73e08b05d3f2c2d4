// node test/cases/run.js FILE prints the result of each case in a file. See docs/developing.md.
import { readFileSync } from 'node:fs';
import { resultOf } from './translate.js';

const cases = JSON.parse(new TextDecoder().decode(readFileSync(process.argv[2])));
console.log(JSON.stringify(cases.map(resultOf), null, 2));
