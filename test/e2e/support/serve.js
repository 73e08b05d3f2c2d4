import { supervise, untilInterrupted } from '../../../dev/stack/programs.js';
import { startWebStack } from './webStack.js';

await supervise((run) => startWebStack(run).then(untilInterrupted));
