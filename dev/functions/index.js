// The dev entry of the functions: the real server, with the stand-ins handed in.
import { createServer } from '@tallydoor/functions/server.js';
import { localAdapters } from '../standIns/adapters.js';

export const api = createServer(localAdapters()).callables;
