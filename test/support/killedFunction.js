// A program that runs one call, and is killed at the moment that its nth commit has landed.
import { getOneMessage } from 'execa';
import { actor } from '../../dev/sample/actors.js';
import { adapters } from './server.js';

const { token, time, name, input, commits } = await getOneMessage();

let landed = 0;
const db = Object.create(adapters.db);
db.runTransaction = async (...args) => {
  const result = await adapters.db.runTransaction(...args);
  landed += 1;
  if (landed === commits) process.kill(process.pid, 'SIGKILL');
  return result;
};

await actor({ ...adapters, db }, token)
  .at(time)
  .must(name, input);
