import { GrpcStatus } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { checked } from '../domain/inputs/check.js';
import { PATIENCE } from '../domain/patience.js';
import { Refusal } from '../domain/refusal.js';
import { MINUTE, SECOND } from '../domain/time.js';
import { deadlineAfter } from './deadline.js';

const PASSING_FAULTS = [GrpcStatus.ABORTED, GrpcStatus.DEADLINE_EXCEEDED, GrpcStatus.UNAVAILABLE];

// A caller can put anything in this header; Google's front end adds the true address last.
const addressOf = ({ headers, ip }) => headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip;

async function answer({ access, input, handle, patience }, request, adapters) {
  const context = {
    ...adapters,
    now: adapters.clock.now(),
    deadline: deadlineAfter(patience),
    token: request.auth?.token,
    address: String(addressOf(request.rawRequest)),
  };
  try {
    const known = await access(context);
    return await handle({ ...context, ...known, input: checked(input, request.data ?? {}) });
  } catch (error) {
    if (error instanceof Refusal) return { error: error.code, ...error.details };
    if (PASSING_FAULTS.includes(error.code)) return { error: 'busy' };
    throw error;
  }
}

/**
 * Builds a Cloud Function from `{ access, input, handle, patience, options }`. A refusal comes back
 * as `{ error: code }`. Every reply carries `server_time`, by which devices correct their clocks.
 */
export function createCallable({ patience = PATIENCE.usual, options, ...steps }, adapters, shared) {
  const timeoutSeconds = Math.max(patience, MINUTE) / SECOND;
  return onCall({ ...shared, timeoutSeconds, ...options }, async (request) => ({
    ...(await answer({ patience, ...steps }, request, adapters)),
    server_time: adapters.clock.now(),
  }));
}
