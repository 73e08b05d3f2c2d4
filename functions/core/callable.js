import { GrpcStatus } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { checked } from '../domain/inputs/check.js';
import { Refusal } from '../domain/refusal.js';

const PASSING_FAULTS = [GrpcStatus.ABORTED, GrpcStatus.DEADLINE_EXCEEDED, GrpcStatus.UNAVAILABLE];

// A caller can put anything in this header; Google's front end adds the true address last.
const addressOf = ({ headers, ip }) => headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip;

async function answer({ access, input, handle }, request, adapters) {
  const context = {
    ...adapters,
    now: adapters.clock.now(),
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
 * Builds a Cloud Function from `{ access, input, handle, options }`. A refusal comes back as
 * `{ error: code }`. Every reply carries `server_time`, by which devices correct their clocks.
 */
export const createCallable = (definition, adapters, options) =>
  onCall({ ...options, ...definition.options }, async (request) => ({
    ...(await answer(definition, request, adapters)),
    server_time: adapters.clock.now(),
  }));
