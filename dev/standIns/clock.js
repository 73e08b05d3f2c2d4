import { writeFileSync } from 'node:fs';
import { localFile, readLocalText } from './localFiles.js';

const OFFSET_FILE = 'clock-offset';

/** Runs like the system's clock, from wherever a test last set it. */
export const movableClock = {
  now: () => Date.now() + Number(readLocalText(OFFSET_FILE)),
  moveTo: (instant) => writeFileSync(localFile(OFFSET_FILE), String(instant - Date.now())),
};
