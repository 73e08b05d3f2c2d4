import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { SetupProblem } from './prerequisites.js';

/** Starts a program that logs to a file, and resolves once it prints `readyText`. */
export function startProgram(run, { name, command, readyText, logFile, onLine, ...options }) {
  // In a group of its own, it gets one interrupt, from us. A second would cut its clean-up short.
  const [program, ...args] = command;
  const child = execa(program, args, {
    ...options,
    detached: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
  });
  run.onStop(() => {
    child.kill('SIGINT');
    return child;
  });
  child.then(() => run.fail(new SetupProblem(`${name} stopped. See ${logFile}`)));
  child.all.pipe(createWriteStream(logFile));

  return new Promise((resolve) => {
    createInterface(child.all).on('line', (line) => {
      onLine?.(line);
      if (line.includes(readyText)) resolve();
    });
  });
}

export const untilInterrupted = () => new Promise(() => {});

/** Runs `main(run)` until it ends, fails or is interrupted, then stops all that it started. */
export async function supervise(main) {
  const stops = [];
  try {
    await new Promise((resolve, reject) => {
      for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
      main({ onStop: (stop) => stops.unshift(stop), fail: reject }).then(resolve, reject);
    });
  } catch (error) {
    console.error(error instanceof SetupProblem ? error.message : error);
    process.exitCode = 1;
  }
  while (stops.length > 0) await stops.shift()();
  process.exit();
}
